/** A tinted surface with the colour that is readable on it. */
export const TONES = {
  neutral: { surface: 'bg-fill', text: 'text-body', color: 'body' },
  primary: { surface: 'bg-primary-tint', text: 'text-primary-strong', color: 'primaryStrong' },
  success: { surface: 'bg-success-tint', text: 'text-success', color: 'success' },
  warning: { surface: 'bg-warning-tint', text: 'text-warning', color: 'warning' },
  danger: { surface: 'bg-danger-tint', text: 'text-danger', color: 'danger' },
  assistant: { surface: 'bg-assistant-tint', text: 'text-assistant-text', color: 'assistantText' },
} as const;

export type Tone = keyof typeof TONES;

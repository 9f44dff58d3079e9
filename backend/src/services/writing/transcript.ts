import type { Delta, Run } from './types';

export interface Part {
  /** Whether the reader has reached this part. Until then, previews of it are wasted. */
  readonly reached: boolean;
  show(text: string): void;
  finish(text: string): void;
}

export type Transcript = ReturnType<typeof createTranscript>;

/**
 * The reply as the preacher sees it. Its parts are written at once but sent in reading order.
 * When words already sent turn out differently, it starts a new attempt and sends everything again.
 */
export function createTranscript(emit: Run['emit']) {
  const parts: { text: string; sent: string; finished: boolean }[] = [];
  let attempt = 1;
  let holding = false;
  let progress: Delta['progress'];

  function visibleParts() {
    const open = parts.findIndex((part) => !part.finished);
    return open === -1 ? parts : parts.slice(0, open + 1);
  }

  function send() {
    if (holding) return;
    const visible = visibleParts();
    const latest = visible.findLastIndex(({ sent }) => sent !== '');
    const restart = visible.some(({ text, sent }, index) =>
      index < latest ? text !== sent : !text.startsWith(sent),
    );
    if (restart) {
      attempt++;
      for (const part of parts) part.sent = '';
    }
    let text = '';
    let begun = false;
    for (const part of visible) {
      if (begun && part.text && !part.sent) text += '\n\n';
      text += part.text.slice(part.sent.length);
      part.sent = part.text;
      begun ||= part.text !== '';
    }
    if (text || restart) emit({ text, attempt, progress });
  }

  return {
    addPart(): Part {
      const part = { text: '', sent: '', finished: false };
      parts.push(part);
      return {
        get reached() {
          return visibleParts().includes(part);
        },
        show(text) {
          // A preview that has only lost its tail takes nothing back.
          if (part.text.startsWith(text)) return;
          part.text = text;
          send();
        },
        finish(text) {
          Object.assign(part, { text, finished: true });
          send();
        },
      };
    },

    /** Makes several changes at the cost of one new attempt. */
    together(change: () => void) {
      holding = true;
      change();
      holding = false;
      send();
    },

    setProgress(next: Delta['progress']) {
      progress = next;
      emit({ text: '', attempt, progress });
    },

    content: () =>
      parts
        .map(({ text }) => text)
        .filter(Boolean)
        .join('\n\n'),
  };
}

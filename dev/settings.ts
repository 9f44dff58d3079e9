/** Settings that the server insists on, and that no stand-in reads. */
export const STAND_IN_SETTINGS = {
  model: { AI_BASE_URL: 'http://model.invalid/v1', AI_MODEL: 'sample' },
  mail: { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'tertius@example.org' },
};

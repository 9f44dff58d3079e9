import type { Page } from '@playwright/test';

/** The controls of Sermon Chat or Passage Q&A. */
export function chatOn(page: Page) {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const input = page.getByRole('textbox', { name: /^(Message|Question)$/ });
  return {
    page,
    button,
    input,
    thread: page.getByRole('region', { name: 'Conversation' }),
    dots: page.getByRole('progressbar', { name: 'The assistant is writing' }),
    async send(words: string) {
      await input.fill(words);
      await button('Send').click();
    },
  };
}

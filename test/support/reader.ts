import type { Page } from '@playwright/test';

/** A verse of the open chapter, whose label starts with its number. */
export const verse = (page: Page, number: number) =>
  page
    .getByRole('main')
    .getByRole('button', { name: new RegExp(`^${number} (?!.*Choose a book)`) });

export async function searchBible(page: Page, query: string) {
  await page.getByRole('button', { name: 'Search the Bible' }).click();
  await page.getByRole('searchbox', { name: 'Reference or words' }).fill(query);
}

/** Opens a passage in the reader. Part of a chapter arrives selected. */
export async function goTo(page: Page, reference: string) {
  await searchBible(page, reference);
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

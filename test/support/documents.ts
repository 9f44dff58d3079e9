import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Opens the Export sheet from the editor and taps one of its rows. */
export async function chooseExport(page: Page, choice: string, content = 'Full text') {
  const sheet = page.getByRole('dialog', { name: 'Export' });
  await sheet.waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await sheet.getByRole('radio', { name: content }).click();
  await sheet.getByText(choice, { exact: true }).click();
}

export async function downloadExport(page: Page, choice: string, content?: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseExport(page, choice, content),
  ]);
  return { name: download.suggestedFilename(), file: await readFile(await download.path()) };
}

/** Hands a file to the open Import sheet. */
export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose a file/ }).click(),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

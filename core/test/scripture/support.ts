import { BOOKS, loadBook, parseReference } from '../../src/scripture';

export const everyVerse = async () =>
  (await Promise.all(BOOKS.map(({ name }) => loadBook(name)))).flat();

export function refs(typed) {
  const parsed = parseReference(typed);
  if (!parsed.ok) throw new Error(parsed.message);
  return parsed.references;
}

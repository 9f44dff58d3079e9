// Computes core/data/study/related from the KJV, its Strong's numbers and Nave's topics.
import { writeFile } from 'node:fs/promises';
import { partOf } from '../../core/src/study/files';
import { encodeSpans, referencesOf, spanOf, VERSE_TOTAL } from '../../core/src/study/spans';
import { wordsOf } from '../../core/src/study/words';
import { createLinker } from './links';

const chapters = referencesOf({ first: 0, last: VERSE_TOTAL - 1 });
const linksOf = await createLinker((await Promise.all(chapters.map(wordsOf))).flat());

const files: Record<string, Record<string, string[]>> = {};
for (const chapter of chapters) {
  const part = partOf(chapter.book);
  if (!part) throw new Error(`No file holds ${chapter.book}.`);
  const { first } = spanOf(chapter);
  const verses = Array.from({ length: chapter.verseEnd }, (_, index) =>
    encodeSpans(linksOf(first + index)),
  );
  ((files[part.name] ??= {})[chapter.book] ??= []).push(verses.join(';'));
}

for (const [name, books] of Object.entries(files)) {
  const path = new URL(`../../core/data/study/related/${name}.json`, import.meta.url);
  await writeFile(path, `${JSON.stringify(books, null, 1)}\n`);
}

import { checkLength, IMPORT_LIMITS, ImportRefusal } from '@tertius/core/import';
import { strFromU8, unzipSync, zipSync } from 'fflate';

const MOST_PARTS = 2_000;
/** A heavily edited document of 100,000 words has about half as many. */
const MOST_TAGS = 600_000;
const OPENING_BRACKET = 0x3c;

function countTags(part: Uint8Array): number {
  let tags = 0;
  for (let at = part.indexOf(OPENING_BRACKET); at >= 0 && tags <= MOST_TAGS; tags++) {
    at = part.indexOf(OPENING_BRACKET, at + 1);
  }
  return tags;
}

/**
 * Checks a Word file's sizes before its XML is parsed, which takes many times its size in memory.
 * The parts are packed afresh, so the reader gets only what was measured here, and no pictures.
 */
export function checkedCopy(file: Uint8Array): Buffer {
  let unpacked = 0;
  let count = 0;
  const parts = unzipSync(file, {
    filter({ name, size, originalSize }) {
      unpacked += Math.max(size, originalSize);
      if (unpacked > IMPORT_LIMITS.unpackedBytes) throw new ImportRefusal('unpacks_too_large');
      if (++count > MOST_PARTS) throw new ImportRefusal('too_complex');
      return /\.(?:xml|rels)$/i.test(name);
    },
  });

  const main = Object.entries(parts).find(([name]) => /^word\/document\d*\.xml$/.test(name));
  if (!main) throw new ImportRefusal('damaged');
  const xml = strFromU8(main[1]);
  checkLength(xml.replaceAll('</w:p>', ' ').replace(/<[^<>]*>(?:\r?\n\s*)?/g, ''));

  const tags = Object.values(parts).reduce((sum, part) => sum + countTags(part), 0);
  if (tags > MOST_TAGS) throw new ImportRefusal('too_complex');
  return Buffer.from(zipSync(parts, { level: 0 }));
}

import { checkLength, IMPORT_LIMITS, ImportRefusal } from '@tertius/core/import';
import { strFromU8, unzipSync, zipSync } from 'fflate';

const MOST_PARTS = 2_000;
/** Of tags, and of attributes: six for each word of the longest file allowed. */
const MOST_MARKUP = 6 * IMPORT_LIMITS.words;

function occursTooOften(character: string, parts: Uint8Array[]): boolean {
  const byte = character.charCodeAt(0);
  let count = 0;
  for (const part of parts) {
    for (let at = part.indexOf(byte); at >= 0; at = part.indexOf(byte, at + 1)) {
      if (++count > MOST_MARKUP) return true;
    }
  }
  return false;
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

  const xmlParts = Object.values(parts);
  if (occursTooOften('<', xmlParts) || occursTooOften('=', xmlParts)) {
    throw new ImportRefusal('too_complex');
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

import type { NewChange, Section } from '@tertius/core/schemas';
import { fingerprint } from '@tertius/core/text';
import { newId } from './ids';

export const idsOf = ({ id, sermonId }: Section) => ({ sermonId, sectionId: id });

export const writeByHand = (section: Section, body: string, base = fingerprint(section.body)) =>
  ({ type: 'section.write', ...idsOf(section), body, base, source: 'hand' }) satisfies NewChange;

/** The second half is written before the first is cut, so a failure between them loses nothing. */
export function splitAt(section: Section, offset: number): NewChange[] {
  const second = { ...section, id: newId(), body: '' };
  const kind = section.kind === 'introduction' ? 'point' : section.kind;
  return [
    { type: 'section.add', ...idsOf(second), kind, afterId: section.id },
    writeByHand(second, section.body.slice(offset).trimStart()),
    writeByHand(section, section.body.slice(0, offset).trimEnd()),
  ];
}

import type { Section } from '../schemas';

/** The section's 1-based index among those of its kind. Null if it is the only one, or is absent. */
export function getKindOrdinal({ id, kind }: Section, sections: readonly Section[]): number | null {
  const sameKind = sections.filter((section) => section.kind === kind);
  const index = sameKind.findIndex((section) => section.id === id);
  return sameKind.length > 1 && index >= 0 ? index + 1 : null;
}

import type { Draft, DraftSection } from '@tertius/core/schemas';
import { findPrompts } from '@tertius/core/prose';
import { estimateMinutes } from '@tertius/core/sermon';
import { countWords } from '@tertius/core/text';
import { isOnLength, sum, wordsFor } from './budgets';
import type { Plan } from './plan';

const list = new Intl.ListFormat('en-GB');

function named(sections: DraftSection[]): string {
  if (sections.length > 3) return `${sections.length} sections`;
  return list.format(
    sections.map(({ kind, heading }) => (heading ? `“${heading}”` : `the ${kind}`)),
  );
}

function describeLength({ sections, targetLengthMin }: Draft): string {
  const words = sum(sections.map(({ body }) => countWords(body)));
  const minutes = Math.max(1, estimateMinutes(words));
  const against = isOnLength(words, wordsFor(targetLengthMin))
    ? ''
    : `, against a target of ${targetLengthMin}`;
  return `The draft runs about ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}${against}.`;
}

export function describeFirstDraft(draft: Draft): string {
  const prompts = sum(draft.sections.map(({ body }) => findPrompts(body).length));
  const waiting =
    prompts === 1
      ? 'One place in square brackets waits'
      : `${prompts} places in square brackets wait`;
  return describeLength(draft) + (prompts > 0 ? ` ${waiting} for your own words.` : '');
}

export function describeNoChange({ sections }: Plan): string {
  const why =
    ' Sections that you edited by hand are protected until you release them in the editor.';
  return `The draft is unchanged.${sections.some(({ fixed }) => fixed) ? why : ''}`;
}

/** What really changed, from the two drafts and not from the model's word. Null if nothing did. */
export function describeChanges(before: Draft, after: Plan): string | null {
  const was = new Map(before.sections.map((section) => [section.id, section]));
  const stayed = after.sections.filter(({ id }) => was.has(id));
  const stays = ({ id }: DraftSection) => stayed.some((section) => section.id === id);
  const oldOrder = before.sections.filter(stays);
  const rewritten = stayed.filter(
    ({ id, body, heading }) => was.get(id)?.body !== body || was.get(id)?.heading !== heading,
  );

  const changes = Object.entries({
    Rewrote: rewritten.filter(({ kind }) => kind !== 'title'),
    Added: after.sections.filter(({ id }) => !was.has(id)),
    Removed: before.sections.filter((section) => !stays(section)),
    Moved: stayed.filter(({ id }, index) => oldOrder[index]?.id !== id),
  }).flatMap(([verb, sections]) => (sections.length > 0 ? [`${verb} ${named(sections)}.`] : []));
  const title = rewritten.find(({ kind }) => kind === 'title');
  if (title) changes.push(`Changed the title to “${title.body}”.`);
  if (after.targetLengthMin !== before.targetLengthMin) {
    changes.push(`Set the length to ${after.targetLengthMin} minutes.`);
  }
  if (changes.length === 0) return null;

  const fixed = after.sections.filter((section) => section.fixed && section.body.trim());
  if (fixed.length > 0 && rewritten.length > 0)
    changes.push(`Kept ${named(fixed)} in your own words.`);
  return [...changes, describeLength(after)].join(' ');
}

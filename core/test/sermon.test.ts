import { expect, test } from 'vitest';
import { estimateMinutes, isOffTarget, liveSections } from '../src/sermon';
import { applyChange, applyDraft, applyOutline, draftOf } from '../src/sync';
import { countWords, fingerprint } from '../src/text';

const NOW = new Date('2027-01-03T10:00:00Z');
const at = NOW.toISOString();
const outline = (name) => ({ heading: name, keyPoints: [name], speakerNotes: `Notes on ${name}` });
const part = (id, body = `Text ${id}`) => ({
  id,
  kind: id === 'title' ? 'title' : 'point',
  heading: '',
  body,
  outline: outline(body),
});
const change = (doc, fields) =>
  applyChange(doc, { id: 'c', at, sermonId: 's', ...fields }, { userId: 'u', now: at }).doc;
const bodies = (doc) => liveSections(doc).map(({ body }) => body);

const empty = change(null, {
  type: 'sermon.create',
  sourceType: 'theme',
  sourceText: 'Hope',
  occasion: 'sunday',
  targetLengthMin: 30,
});
const draft = (...sections) => ({ targetLengthMin: 30, passages: null, sections });
const ready = applyDraft(empty, draftOf(empty), draft(part('title'), part('a'), part('b')), NOW);
const from = draftOf(ready);

test.each([
  [11, true],
  [12, false],
  [18, false],
  [19, true],
])('against 15 minutes, an estimate of %i is amber: %s', (estimate, amber) => {
  expect(isOffTarget(estimate, 15)).toBe(amber);
});

test('the estimate counts spoken words at 130 a minute', () => {
  expect(countWords('> “Jesus wept.” (John 11:35)\n\n- ἀγάπη — love')).toBe(6);
  expect([1624, 1625, 2274, 2275].map(estimateMinutes)).toEqual([12, 13, 17, 18]);
});

test('a sermon is drafting until it has a body, and only then can be archived', () => {
  const archive = (doc, archived) => change(doc, { type: 'sermon.archive', archived });
  expect(archive(empty, true).sermon).toMatchObject({ status: 'drafting', title: 'Hope' });
  expect(archive(empty, false).sermon.status).toBe('drafting');
  expect(ready.sermon).toMatchObject({ status: 'ready', title: 'Text title' });
  const revised = applyDraft(
    archive(ready, true),
    from,
    draft(part('title'), part('a', 'New')),
    NOW,
  );
  expect(revised.sermon.status).toBe('archived');
  expect(archive(revised, false).sermon.status).toBe('ready');
});

test('a draft that changes nothing returns the very same sermon', () => {
  expect(applyDraft(ready, from, structuredClone(from), NOW)).toBe(ready);
});

test('swapping the two drafts undoes a revision', () => {
  const to = { ...draft(part('title'), part('c'), part('b', 'New')), targetLengthMin: 20 };
  const revised = applyDraft(ready, from, to, NOW);
  expect(draftOf(revised)).toEqual(to);
  expect(draftOf(applyDraft(revised, to, from, NOW))).toEqual(from);
});

test('a drag or a deletion made during a revision stands', () => {
  const to = draft(part('title'), part('a', 'New a'), part('c'), part('b', 'New b'));
  const dragged = change(ready, { type: 'sermon.order', sectionIds: ['title', 'b', 'a'] });
  expect(bodies(applyDraft(dragged, from, to, NOW))).toEqual([
    'Text title',
    'New b',
    'New a',
    'Text c',
  ]);
  const cut = change(ready, { type: 'section.delete', sectionId: 'b' });
  expect(bodies(applyDraft(cut, from, to, NOW))).toEqual(['Text title', 'New a', 'Text c']);
});

test('notes written by hand stay beside each regenerated outline', () => {
  const noted = change(ready, {
    ...outline('a'),
    type: 'outline.write',
    sectionId: 'a',
    speakerNotes: 'Mine',
    base: fingerprint('Notes on Text a'),
  });
  const twice = applyOutline(applyOutline(noted, from, { a: outline('one') }), from, {
    a: outline('two'),
  });
  expect(twice.outline.find(({ id }) => id === 'a')).toMatchObject({
    speakerNotes: 'Notes on two',
    keptNotes: 'Mine',
  });
});

test('an accepted proposal brings its outline and leaves the section unprotected', () => {
  const accepted = change(ready, {
    type: 'section.write',
    sectionId: 'a',
    body: 'Better',
    base: fingerprint('Text a'),
    source: 'proposal',
    outline: outline('Better'),
  });
  expect(liveSections(accepted)[1]).toMatchObject({ body: 'Better', editedByUser: false });
  expect(accepted.outline[1]).toMatchObject({ heading: 'Better', base: fingerprint('Better') });
});

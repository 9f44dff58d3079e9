import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  BOOKS,
  findReferences,
  formatReference,
  formatReferences,
  overlaps,
  parseReference,
  referenceTo,
} from '../../src/scripture';
import { everyVerse, refs } from './support';

describe('a typed reference', () => {
  test.each([
    ['1st Cor 13', '1 Corinthians 13'],
    ['I Pet. 1:18–20', '1 Peter 1:18-20'],
    ['jn3.16', 'John 3:16'],
    ['Jude 24', 'Jude 1:24'],
    ['Jude v. 3', 'Jude 1:3'],
    ['Philemon', 'Philemon 1:1-25'],
    ['3 John', '3 John 1:1-14'],
    ['Rom. viii. 28', 'Romans 8:28'],
    ['GALATIANS, vi. 2.', 'Galatians 6:2'],
    ['Galatians, v. 22', 'Galatians 5:22'],
    ['Gen 1:1 - Genesis 2:3', 'Genesis 1:1-2:3'],
    ['1 John 1 through 1 John 3', '1 John 1-3'],
    ['Luke v. 8', 'Luke 5:8'],
    ['PS. CXIX. 105', 'Psalm 119:105'],
    ['Ps.l.15', 'Psalm 50:15'],
    ['Psalm xxiii', 'Psalm 23'],
    ['II. Kings ii. 9', '2 Kings 2:9'],
    ['John iii. 16, 36; v. 24', 'John 3:16, 36; John 5:24'],
    ['Isa. lii. 13-liii. 12', 'Isaiah 52:13-53:12'],
    ['Hebrews 9:1-10:14', 'Hebrews 9:1-10:14'],
    ['Psalm 23; John 14:1-6', 'Psalm 23; John 14:1-6'],
    ['Psalm 23\r\nJohn 14:1-6', 'Psalm 23; John 14:1-6'],
    ['Psalm 1 John 3', 'Psalm 1; John 3'],
    ['Gen 1:1 John 1:1', 'Genesis 1:1; John 1:1'],
    ['John 3:16, 1 John 4:8', 'John 3:16; 1 John 4:8'],
    ['John 3:16,1 John 4:8', 'John 3:16; 1 John 4:8'],
    ['Psalm 22:1; 23', 'Psalm 22:1; Psalm 23'],
    ['Psalms 1, 2 and 8', 'Psalm 1-2; Psalm 8'],
    ['  john\u00a03 16 ', 'John 3:16'],
    ['Ｊｏｈｎ ３：１６', 'John 3:16'],
    ['(John 3:16, KJV).', 'John 3:16'],
    ['John 3:16kjv', 'John 3:16'],
    ['John 3:16 - King James Version', 'John 3:16'],
    ['John chapter 3 verse 16', 'John 3:16'],
    ['John, chapter 3, verses 16 through 18', 'John 3:16-18'],
    ['John chapter 3 and verse 16', 'John 3:16'],
    ['Matthew chapters 5 to 7', 'Matthew 5-7'],
    ['Matthew: 5:9', 'Matthew 5:9'],
    ['Gospel of Mark 1:1', 'Mark 1:1'],
    ['the 23rd Psalm', 'Psalm 23'],
    ['1Thess 4:16f.', '1 Thessalonians 4:16-17'],
    ['2Th 3:3', '2 Thessalonians 3:3'],
    ['IICor 5:17', '2 Corinthians 5:17'],
    ['Ps 119:105-12', 'Psalm 119:105-112'],
    ['Luke 15:11-end', 'Luke 15:11-32'],
    ['Mark 16:9ff', 'Mark 16:9-20'],
    ['Micah 6:8 b', 'Micah 6:8'],
    ['Phillipians 4:6a, 7b', 'Philippians 4:6-7'],
    ['Revelations 21:4', 'Revelation 21:4'],
    ['Cant. ii. 4', 'Song of Solomon 2:4'],
    ['Song of Sol. 2:4', 'Song of Solomon 2:4'],
    ['Is 40:31', 'Isaiah 40:31'],
    ['Lv 19:18', 'Leviticus 19:18'],
    ['1 Ch 16:11', '1 Chronicles 16:11'],
    ['2Ch. 7:14', '2 Chronicles 7:14'],
    ['Phlm 6', 'Philemon 1:6'],
    ['1Co. 12:12', '1 Corinthians 12:12'],
    ['Co 3:5', 'Colossians 3:5'],
    ['2 Ti 3:16', '2 Timothy 3:16'],
    ['Ti 2:11', 'Titus 2:11'],
    ['1 Jno. ii. 1', '1 John 2:1'],
    ['Rv 21 and Psalm 23', 'Revelation 21; Psalm 23'],
    ['Ex., chapter 34:21', 'Exodus 34:21'],
    ['Math 13:13', 'Matthew 13:13'],
    ['St.John 3:16', 'John 3:16'],
    ['The Revelation of St. John 1:8', 'Revelation 1:8'],
    ['Daniel 6 vrs 13', 'Daniel 6:13'],
    ['Joshua chapt 5 verse: 1', 'Joshua 5:1'],
    ['James 2; vv. 15-17', 'James 2:15-17'],
    ['Job: Chapter 37:4', 'Job 37:4'],
    ['Psalm #23', 'Psalm 23'],
    ['John-3:16', 'John 3:16'],
    ['John 3:16a-b', 'John 3:16'],
    ['Mark 16:15-16ff', 'Mark 16:15-20'],
    ['Romans 3:23 6:23', 'Romans 3:23; Romans 6:23'],
    ['Luke 2:1-14 (15-20)', 'Luke 2:1-20'],
    ['Eph. i. 4, v. 27', 'Ephesians 1:4; Ephesians 5:27'],
  ])('%j is %s', (typed, canonical) => {
    expect(formatReferences(refs(typed))).toBe(canonical);
  });

  test.each([
    ['Romans 8:40', 'Romans 8 has 39 verses'],
    ['Romans 8:28-45', 'Romans 8 has 39 verses'],
    ['Romans 8:0', 'Romans 8 has 39 verses'],
    ['John 3:1000', 'John 3 has 36 verses'],
    ['Psalm 23; Romans 17', 'Romans has 16 chapters'],
    ['Psalm 151', 'There are 150 psalms'],
    ['Jude 26', 'Jude has 25 verses'],
    ['Jude 2:1', 'Jude has one chapter'],
    ['Romans 8:39-28', 'That range ends before it starts'],
    ['Romans 8-5', 'That range ends before it starts'],
    ['Genesis 50:1-Exodus 1:3', 'End the range within Genesis'],
    ['3 Peter 2:4', 'Choose 1 Peter or 2 Peter'],
    ['Samuel 3:1', 'Choose 1 Samuel or 2 Samuel'],
    ['Hezekiah 2:1', 'The KJV has no book called “Hezekiah”'],
    ['Romans', 'Add a chapter, such as Romans 1'],
    ['John 3:16; Hezekiah 2', "Couldn't read “Hezekiah 2” as a reference"],
    ['', 'Give a book, chapter and verse, such as John 3:16'],
    ['grace under pressure', 'Give a book, chapter and verse, such as John 3:16'],
    ['John 3:16; '.repeat(200), 'That is too long for a reference'],
  ])('%j is refused with its cause', (typed, message) => {
    expect(parseReference(typed)).toEqual({ ok: false, message });
  });

  test('every verse survives formatting and parsing', async () => {
    const lost = (await everyVerse())
      .map(referenceTo)
      .filter((ref) => JSON.stringify(refs(formatReference(ref))) !== JSON.stringify([ref]));
    expect(lost).toEqual([]);
  });

  test('any list of passages survives formatting and parsing', () => {
    const passage = fc
      .tuple(fc.constantFrom(...BOOKS), fc.nat(), fc.nat(), fc.nat(), fc.boolean())
      .map(([{ name, verseCounts }, c, a, b, whole]) => {
        const count = verseCounts[c % verseCounts.length];
        const [verseStart, verseEnd] = whole
          ? [1, count]
          : [(a % count) + 1, (b % count) + 1].sort((x, y) => x - y);
        return {
          book: name,
          chapter: (c % verseCounts.length) + 1,
          verseStart,
          verseEnd,
          translation: 'KJV',
        };
      });
    const lists = fc.uniqueArray(passage, {
      minLength: 1,
      maxLength: 5,
      selector: (ref) => ref.book + ref.chapter,
    });
    fc.assert(
      fc.property(lists, (list) => {
        expect(refs(formatReferences(list))).toEqual(list);
        expect(
          findReferences(`See ${formatReferences(list)}.`).flatMap((found) => found.references),
        ).toEqual(list);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});

describe('references in prose', () => {
  test.each([
    ['Read Rom. 8:28, 31-39; 12:1 and then 1 John 4:8.', ['Rom. 8:28, 31-39; 12:1', '1 John 4:8']],
    ['In John 3 Jesus meets Nicodemus.', ['John 3']],
    ['We love Psalm 23 because it is short.', ['Psalm 23']],
    ['Luke 15 holds three parables.', ['Luke 15']],
    ['She knew the 23rd Psalm by heart.', ['23rd Psalm']],
    ['**John 3:16** and _mark 1:1_', ['John 3:16', 'mark 1:1']],
    ['1. John 3:16\n2. John 10:11', ['John 3:16', 'John 10:11']],
    ['as in Rom.\r\nviii. 28, where', ['Rom.\r\nviii. 28']],
    ['After John 3:16, 20 people came forward.', ['John 3:16']],
    ['I read Acts 2:41, 3,000 were saved.', ['Acts 2:41']],
    ['When I read John 3:16, I wept.', ['John 3:16']],
    ['Read John 3. 16 of us did.', ['John 3']],
    ['Read Genesis 22:1-19 — 25 years had passed.', ['Genesis 22:1-19']],
    ['John 3:16\n- 5 things to notice', ['John 3:16']],
    ['First, John 3:16. Second, Romans 5:8.', ['John 3:16', 'Romans 5:8']],
    ['Read Gen 1:1–Gen 2:3 slowly.', ['Gen 1:1–Gen 2:3']],
    ['Comfort (Is. 40:1).', ['Is. 40:1']],
    ['The text is 1 John 4:8.', ['1 John 4:8']],
    ['It was in Mark 2 Peter learned it.', ['Mark 2']],
    ['I met Mark 3 years ago at 10:30.', []],
    ['I gave Mark 3 apples and John 3.75 for the bus.', []],
    ['The service is 10:30. Is 11:15 better? See John 10:30 am.', []],
    ['He took a job 2 towns over, and numbers 3 sons.', []],
    ['James II fled, and John XXIII did not. To Mark I said nothing.', []],
    ['Born Mar. 3, 1950, she sang song 12 in Act 2.', []],
  ])('%j', (text, written) => {
    expect(findReferences(text).map(({ start, end }) => text.slice(start, end))).toEqual(written);
  });
});

test('passages overlap only where they share a verse', () => {
  const overlap = (a, b) => overlaps(refs(a)[0], refs(b)[0]);
  expect(overlap('John 3', 'John 3:36')).toBe(true);
  expect(overlap('John 3:1-15', 'John 3:16')).toBe(false);
  expect(overlap('John 3:16', '1 John 3:16')).toBe(false);
});

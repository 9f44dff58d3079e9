import type { PassageRef } from '../schemas';
import { keywordsOf } from './keywords';
import { loadRenown } from './renown';
import { chapterAt, intersects, referencesOf, sizeOf, type Span } from './spans';
import { themesIn } from './themes';
import { loadNaves } from './topics';
import { searchTopics } from './topicSearch';

interface Suggestion {
  reference: PassageRef;
  /** The theme or the Nave's topic that led to it. */
  topic: string;
}

interface Candidate {
  span: Span;
  topic: string;
  score: number;
}

const MIN_CHARACTERS = 3;
const MAX_CHARACTERS = 600;
const MAX_CANDIDATES = 150;
/** A passage that scores less than this share of the best one is left out. */
const WEAKEST_SHARE = 0.45;
/** Words about the task of preaching, not its subject. */
const FRAMING = keywordsOf(
  'sermon message talk series lesson preach bible biblical passage verse theme topic story',
);

/** One verse is a thin text and a long chapter an unwieldy one. */
const preachable = (span: Span) => (sizeOf(span) === 1 ? 0.8 : sizeOf(span) > 30 ? 0.6 : 1);

async function fromNaves(keywords: readonly string[]): Promise<Candidate[]> {
  const [topics, renown] = await Promise.all([loadNaves(), loadRenown()]);
  return searchTopics(topics, keywords).flatMap(({ name, spans, fit }) =>
    spans
      .filter(({ first, last }) => chapterAt(first) === chapterAt(last))
      .map((span) => ({
        span,
        topic: name,
        score: fit * preachable(span) * (0.4 + 0.5 * renown(span)),
      })),
  );
}

/** A passage gains from each other topic that names it, so "hope in hard times" favours texts on both. */
function withAgreement(candidate: Candidate, _place: number, all: readonly Candidate[]): Candidate {
  const others = new Map<string, number>();
  for (const { span, topic, score } of all) {
    if (topic !== candidate.topic && !others.has(topic) && intersects(span, candidate.span))
      others.set(topic, score);
  }
  const support = [...others.values()].reduce((sum, score) => sum + score * score, 0);
  return { ...candidate, score: candidate.score * (1 + support / 2) };
}

/** Texts to preach on a theme, best first. Empty when nothing fits. */
export async function suggestPassages(theme: string, limit = 6): Promise<Suggestion[]> {
  const text = theme.slice(0, MAX_CHARACTERS).trim();
  if (text.length < MIN_CHARACTERS) return [];
  const keywords = [...new Set(keywordsOf(text))].filter((word) => !FRAMING.includes(word));
  const usual = (await themesIn(text)).flatMap(({ name, spans }) =>
    spans.map((span, rank) => ({ span, topic: name, score: 1 - rank * 0.04 })),
  );
  const byScore = (a: Candidate, b: Candidate) => b.score - a.score;
  const found = [...usual, ...(await fromNaves(keywords))].sort(byScore).slice(0, MAX_CANDIDATES);
  const weakest = WEAKEST_SHARE * (found[0]?.score ?? 0);
  const ranked = found
    .filter(({ score }) => score >= weakest)
    .map(withAgreement)
    .sort(byScore);

  const chosen: Candidate[] = [];
  for (const candidate of ranked) {
    if (!chosen.some(({ span }) => intersects(span, candidate.span))) chosen.push(candidate);
  }
  return chosen
    .slice(0, limit)
    .flatMap(({ span, topic }) => referencesOf(span).map((reference) => ({ reference, topic })));
}

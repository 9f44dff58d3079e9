import { keywordsOf } from './keywords';
import type { Span } from './spans';
import type { NavesTopic } from './topics';

interface TopicMatch {
  name: string;
  spans: Span[];
  /** From 0 to 1. */
  fit: number;
}

/** Lists of examples and figures of speech name a subject without teaching it. */
const INCIDENTAL = /^(?:instances|exemplified|figurative|symbolical|of the wicked)/i;
const FEW_PASSAGES = 6;

/** Nave's subtopics whose topic, alone or with their own label, has the given stems. */
export function searchTopics(
  topics: readonly NavesTopic[],
  keywords: readonly string[],
): TopicMatch[] {
  if (keywords.length === 0) return [];
  // Only a label that could hold a keyword is worth stemming. A stem's final "y" may stand for "ies".
  const mayMatch = new RegExp(
    `\\b(?:${keywords.map((word) => word.replace(/y$/, '[yi]')).join('|')})`,
    'i',
  );
  const stemsOf = (label: string) => (mayMatch.test(label) ? keywordsOf(label) : []);
  const shareOf = (stems: readonly string[]) =>
    keywords.filter((word) => stems.includes(word)).length / keywords.length;

  const matches: TopicMatch[] = [];
  const addTopic = ({ name, subtopics }: NavesTopic, fit: number) => {
    for (const { label, spans } of subtopics) {
      const weight = INCIDENTAL.test(label) ? 0.5 : spans.length < FEW_PASSAGES ? 0.7 : 1;
      matches.push({ name, spans, fit: fit * weight });
    }
  };

  for (const topic of topics) {
    const named = stemsOf(topic.name.replace(/\(.*/, ''));
    if (named.length > 0 && named.every((word) => keywords.includes(word))) {
      const fit = 0.8 * shareOf(named);
      addTopic(topic, fit);
      if (topic.subtopics.flatMap(({ spans }) => spans).length < FEW_PASSAGES) {
        for (const other of topics) if (topic.see.includes(other.name)) addTopic(other, fit * 0.6);
      }
    }
    for (const { label, spans } of topic.subtopics) {
      const own = stemsOf(label);
      if (shareOf(own) === 0 || shareOf([...named, ...own]) < 1) continue;
      // One word in a label is often a passing mention.
      const fit = keywords.length > 1 ? 1 : 0.3 + 0.4 / own.length;
      matches.push({ name: topic.name, spans, fit });
    }
  }
  return matches;
}

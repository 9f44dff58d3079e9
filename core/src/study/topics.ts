import type { PassageRef } from '../schemas';
import { decodeSpans, intersects, referencesOf, sizeOf, spanOf, type Span } from './spans';

/** One heading of Nave's Topical Bible. */
export interface NavesTopic {
  name: string;
  see: string[];
  subtopics: { label: string; spans: Span[] }[];
}

export interface Topic {
  name: string;
  /** Other topics that Nave points to. */
  see: string[];
  /** The general list has an empty label. A passage has one reference for each of its chapters. */
  subtopics: { label: string; passages: PassageRef[][] }[];
}

interface TopicCitation {
  name: string;
  label: string;
  /** The citing subtopic's place in its topic. */
  subtopic: number;
}

/** The first line is "name|see|see". Each other is "label|spans", after one ">" for each indent. */
function parseTopic(text: string): NavesTopic {
  const [heading = '', ...lines] = text.split('\n');
  const [name = '', ...see] = heading.split('|');
  const subtopics: NavesTopic['subtopics'] = [];
  const path: string[] = [];
  for (const line of lines) {
    const indent = line.lastIndexOf('>') + 1;
    const [own = '', spans] = line.slice(indent).split('|');
    const parent = path[indent - 1];
    const label = parent ? parent + (own && `: ${own}`) : own;
    path.length = indent;
    path.push(label);
    if (spans) subtopics.push({ label, spans: decodeSpans(spans) });
  }
  return { name, see, subtopics };
}

let parsed: NavesTopic[] | undefined;

export async function loadNaves(): Promise<readonly NavesTopic[]> {
  const file = await import('../../data/study/topics.json');
  return (parsed ??= file.default.map(parseTopic));
}

/** Rejects with a RangeError when there is no such topic. */
export async function loadTopic(name: string): Promise<Topic> {
  const topic = (await loadNaves()).find((each) => each.name === name);
  if (!topic) throw new RangeError(`Nave has no topic called ${name}`);
  const subtopics = topic.subtopics.map(({ label, spans }) => ({
    label,
    passages: spans.map(referencesOf),
  }));
  return { ...topic, subtopics };
}

/** 1 when a citation is exactly the passage, falling as either reaches past the other. */
function closeness(a: Span, b: Span) {
  const shared = Math.min(a.last, b.last) - Math.max(a.first, b.first) + 1;
  return shared / (sizeOf(a) + sizeOf(b) - shared);
}

/** Each topic that cites a passage, under its closest subtopic, the closest topics first. */
export async function topicsOf(ref: PassageRef): Promise<TopicCitation[]> {
  const passage = spanOf(ref);
  const found = new Map<string, { citation: TopicCitation; score: number }>();
  for (const { name, subtopics } of await loadNaves()) {
    subtopics.forEach(({ label, spans }, subtopic) => {
      let score = 0;
      for (const span of spans) if (intersects(span, passage)) score += closeness(span, passage);
      if (score > 0 && score > (found.get(name)?.score ?? 0)) {
        found.set(name, { citation: { name, label, subtopic }, score });
      }
    });
  }
  return [...found.values()].sort((a, b) => b.score - a.score).map(({ citation }) => citation);
}

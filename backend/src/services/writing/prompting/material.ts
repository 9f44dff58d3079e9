import type { DraftSection, PassageRef, Sermon } from '@tertius/core/schemas';
import { countWords } from '@tertius/core/text';
import { passageBlocks, referencesIn, versesBlock } from '../scripture/grounding';
import type { Turn, Voice } from '../types';
import type { Block } from './blocks';
import type { Briefing } from './compose';
import { template } from './templates';

const RECENT_TURNS = 8;

export const convictionsBlock = (voice: Voice): Block => ({
  tag: 'convictions',
  content: voice.convictions,
  whole: true,
});

/** What every call about one sermon is told. */
export async function sermonBriefing(
  sermon: Sermon,
  voice: Voice,
  passages: PassageRef[],
): Promise<Briefing> {
  const brief = [`Starting ${sermon.sourceType}: ${sermon.sourceText}`];
  if (sermon.audienceNote) brief.push(`Audience: ${sermon.audienceNote}`);
  return {
    system: template('preaching', { occasion: template(`occasions/${sermon.occasion}`) }),
    blocks: [
      convictionsBlock(voice),
      { tag: 'style', content: voice.style, whole: true },
      ...voice.samples.map((content) => ({ tag: 'sample', content, maxTokens: 600 })),
      ...(await passageBlocks(passages)),
      {
        tag: 'brief',
        attributes: { occasion: sermon.occasion },
        content: brief.join('\n'),
        whole: true,
      },
      { tag: 'notes', content: sermon.notes ?? '', whole: true },
    ],
  };
}

/** The last few turns. Old drafts are left behind: a prompt carries the current one, once. */
export function conversationBlock(history: Turn[], maxTokens: number): Block {
  const turns = history
    .slice(-RECENT_TURNS)
    .map(({ role, content }) => ({ tag: role === 'user' ? 'preacher' : 'you', content }));
  return { tag: 'conversation', content: turns, maxTokens };
}

/** What the preacher asks, after the text of any passage that it names. */
export async function requestBlocks(request: string): Promise<Block[]> {
  return [
    await versesBlock('mentioned', referencesIn(request), 600),
    { tag: 'request', content: request, whole: true },
  ];
}

/** A section under the short key that the model knows it by. */
export interface KeyedSection extends DraftSection {
  key: string;
  /** Edited by hand, so a chat revision must leave it alone. */
  fixed: boolean;
}

/** The sections that `shown` picks. Points are numbered as the preacher counts them. */
export function draftBlock<Each extends KeyedSection>(
  sections: Each[],
  shown: (section: Each) => boolean = () => true,
): Block {
  const points = sections.filter(({ kind }) => kind === 'point');
  const blocks = sections.filter(shown).map((section) => ({
    tag: 'section',
    attributes: {
      key: section.key,
      kind: section.kind,
      point: points.indexOf(section) + 1 || undefined,
      words: countWords(section.body),
      fixed: section.fixed ? 'yes' : undefined,
    },
    content:
      (section.heading ? `Heading: ${section.heading}\n` : '') + (section.body.trim() || '(empty)'),
  }));
  return { tag: 'draft', content: blocks };
}

import type { PassageRef } from '@tertius/core/schemas';
import { formatReference } from '@tertius/core/scripture';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments, Sheet } from '@/components/ui';
import type { StudyLinks, StudyPage } from './pages';
import { RelatedTab } from './RelatedTab';
import { TopicPage } from './TopicPage';
import { TopicsTab } from './TopicsTab';
import { WordPage } from './WordPage';
import { WordsTab } from './WordsTab';

interface StudySheetProps {
  passage: PassageRef;
  tab: StudyTabName;
  onTabChange: (tab: StudyTabName) => void;
  open: boolean;
  onClose: () => void;
  onClosed: () => void;
  onRead: (passage: PassageRef) => void;
}

const TAB_NAMES = ['words', 'related', 'topics'] as const;
export type StudyTabName = (typeof TAB_NAMES)[number];
const TABS = { words: WordsTab, related: RelatedTab, topics: TopicsTab };

/** A covered page stays laid out, so that going back finds it scrolled as it was left. */
function Layer({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View
      aria-hidden={covered}
      pointerEvents={covered ? 'none' : 'auto'}
      className={`absolute inset-0 ${covered ? 'opacity-0 web:invisible' : ''}`}
    >
      {children}
    </View>
  );
}

export function StudySheet({ passage, tab, onTabChange, onRead, ...sheet }: StudySheetProps) {
  const { t } = useTranslation('study');
  const [pages, setPages] = useState<StudyPage[]>([]);
  const top = pages.at(-1);
  const Tab = TABS[tab];

  const links: StudyLinks = {
    onPage: (page) => setPages([...pages, page]),
    onRead: (other) => {
      sheet.onClose();
      onRead(other);
    },
  };

  return (
    <Sheet
      {...sheet}
      title={top?.title ?? formatReference(passage)}
      subtitle={
        top?.kind === 'word'
          ? t('word.number', { id: top.id })
          : t(top ? 'topics.source' : 'subtitle')
      }
      onBack={top && (() => setPages(pages.slice(0, -1)))}
      height={0.9}
      scroll={false}
    >
      <Layer covered={top !== undefined}>
        <Segments
          label={t('tabs.label')}
          options={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
          className="mx-5 mb-3"
        />
        <Tab passage={passage} onLeave={sheet.onClose} {...links} />
      </Layer>
      {pages.map((page, depth) => (
        <Layer key={depth} covered={page !== top}>
          {page.kind === 'word' ? (
            <WordPage id={page.id} {...links} />
          ) : (
            <TopicPage name={page.title} subtopic={page.subtopic} {...links} />
          )}
        </Layer>
      ))}
    </Sheet>
  );
}

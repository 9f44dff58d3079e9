import type { OutlineEntry } from '@tertius/core/outline';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_HEADING_FONT_SCALE } from '@/components/editor/fontScale';
import { Badge, IconButton, Text } from '@/components/ui';
import { useLibrary } from '@/hooks/library';
import { KeptNotes, RemoveKeptNotes } from './KeptNotes';
import { NotesEditor } from './NotesEditor';

const FONT_SIZE = 22;

interface OutlineSectionProps {
  entry: OutlineEntry;
  label: string;
  passages: string | null;
}

export function OutlineSection({ entry, label, passages }: OutlineSectionProps) {
  const { t } = useTranslation('outline');
  const library = useLibrary();
  const [editing, setEditing] = useState(false);
  const reading = { entry, passages, fontSize: FONT_SIZE };
  const { kind, position, wordCount } = entry.section;
  return (
    <View
      role="group"
      aria-label={label}
      className={`gap-4 border-line pb-7 pt-3 ${position > 0 ? 'border-t' : ''}`}
    >
      <View className="items-start">
        <View className="flex-row items-center gap-2 self-stretch">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
            {label !== entry.heading && <Text variant="caption">{label}</Text>}
            {entry.derived && kind !== 'title' && wordCount > 0 && (
              <Badge label={t('derived')} className="py-1" />
            )}
          </View>
          <IconButton
            icon={editing ? Check : Pencil}
            iconSize={18}
            variant={editing ? 'tinted' : 'plain'}
            label={t(editing ? 'doneEditing' : 'editNotes', { label })}
            className="-mr-2"
            onPress={() => {
              library.flush();
              setEditing(!editing);
            }}
          />
        </View>
        <Text
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          className="max-w-full font-serif-bold text-[28px] leading-9 text-ink"
        >
          {entry.heading}
        </Text>
        {entry.stale && <Badge tone="warning" label={t('stale')} className="mt-2" />}
      </View>
      <NotesEditor {...reading} label={label} editing={editing} />
      <KeptNotes {...reading} action={<RemoveKeptNotes entry={entry} />} />
    </View>
  );
}

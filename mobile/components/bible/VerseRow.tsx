import type { ChapterVerse } from '@tertius/core/scripture';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { useReader } from '@/stores/reader';
import { MarkedText } from './MarkedText';

interface VerseRowProps {
  row: ChapterVerse;
  selected: boolean;
  /** It has a Q&A thread. */
  asked: boolean;
  tapSelects: boolean;
  tabStop: boolean;
  onToggle: (verse: number) => void;
}

/** Delays the pressed style, or every scroll would flash the verse under the finger. */
const PRESS_DELAY_MS = 120;

/** Phones report a finger's press with its touches, and browsers with its pointer type. */
const byFinger = ({ nativeEvent }: { nativeEvent: object }) =>
  'touches' in nativeEvent || ('pointerType' in nativeEvent && nativeEvent.pointerType === 'touch');

export const VerseRow = memo(function VerseRow({
  row,
  selected,
  asked,
  tapSelects,
  tabStop,
  onToggle,
}: VerseRowProps) {
  const { t } = useTranslation('bible');
  const fontSize = useReader((reader) => reader.fontSize);
  const redLetters = useReader((reader) => reader.redLetters);
  const { verse, text, heading } = row;
  const lineHeight = Math.round(fontSize * 1.6);

  function toggle() {
    if (tapSelects) haptics.light();
    else haptics.medium();
    onToggle(verse);
  }

  // A thumb brushes the page while reading. A click, a key or a screen reader's tap is always meant.
  function press(event: GestureResponderEvent) {
    if (tapSelects || !byFinger(event)) toggle();
    else toast.info(t('verse.holdToSelect'));
  }

  return (
    <Column className={row.startsParagraph && verse > 1 ? 'px-2 pt-3' : 'px-2'}>
      {heading && (
        <View className="flex-row items-baseline justify-center gap-2 pb-1 pt-4">
          <Text aria-hidden className="text-xl text-muted">
            {heading.letter}
          </Text>
          <Text variant="caption" role="heading" aria-level={2}>
            {heading.name}
          </Text>
        </View>
      )}
      <Tappable
        aria-label={t(asked ? 'verse.askedLabel' : 'verse.label', { verse, text })}
        aria-pressed={selected}
        accessibilityState={{ selected }}
        accessibilityActions={[
          { name: 'activate', label: t(selected ? 'verse.deselect' : 'verse.select') },
        ]}
        onAccessibilityAction={toggle}
        onAccessibilityTap={toggle}
        tabIndex={tabStop ? 0 : -1}
        unstable_pressDelay={PRESS_DELAY_MS}
        onLongPress={toggle}
        onPress={press}
        className={`flex-row gap-2 border-l-[3px] py-2 pl-1 pr-3 web:select-none web:-outline-offset-2 ${selected ? 'border-primary bg-primary-tint' : 'border-transparent bg-page'}`}
      >
        <View className="items-center" style={{ minWidth: fontSize * 1.4 }}>
          <Text
            className="font-serif-bold text-muted"
            style={{ fontSize: fontSize * 0.7, lineHeight }}
          >
            {verse}
          </Text>
          {asked && <Icon as={MessageCircle} size={13} color="assistant" fill="assistant" />}
        </View>
        <Text variant="scripture" className="flex-1" style={{ fontSize, lineHeight }}>
          <MarkedText
            text={text}
            marks={redLetters ? row.wordsOfChrist : []}
            markClassName="text-danger"
          />
        </Text>
      </Tappable>
    </Column>
  );
});

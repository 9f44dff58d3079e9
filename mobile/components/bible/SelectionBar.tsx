import type { PassageRef } from '@tertius/core/schemas';
import { formatReference, overlaps } from '@tertius/core/scripture';
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Icon, IconButton, Tappable, Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import type { AskedPassage } from '@/hooks/bible/useAskedPassages';
import { useOnline } from '@/hooks/useOnline';
import { copyPassage } from '@/lib/bible/copyPassage';
import { FloatingBar } from './FloatingBar';

interface SelectionBarProps {
  selection: PassageRef;
  asked: readonly AskedPassage[];
  onStudy: () => void;
  onClear: () => void;
}

/** With less room than this for the reference, the buttons wrap to their own row. */
const REFERENCE_MIN_WIDTH = 112;

const openThread = (ref: string) =>
  router.navigate({ pathname: '/passage/[ref]', params: { ref } });

export function SelectionBar({ selection, asked, onStudy, onClear }: SelectionBarProps) {
  const { t } = useTranslation('bible');
  const { fontScale } = useWindowDimensions();
  const online = useOnline();
  const passage = formatReference(selection);
  const threads = asked.filter(({ ranges }) => ranges.some((range) => overlaps(range, selection)));

  return (
    <FloatingBar>
      <View className="flex-row flex-wrap items-center justify-end gap-1">
        <Text
          variant="label"
          aria-live="polite"
          className="flex-1 pl-1 text-[15px] leading-5"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={{ minWidth: REFERENCE_MIN_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE) }}
        >
          {passage}
        </Text>
        <View className="flex-row items-center gap-1">
          <Button
            size="sm"
            variant="outline"
            icon={BookOpenText}
            label={t('selection.study')}
            className="gap-1.5 rounded-full border-0 bg-fill"
            onPress={onStudy}
          />
          <IconButton
            icon={Copy}
            variant="fill"
            label={t('selection.copy')}
            onPress={() => void copyPassage([selection]).then((copied) => copied && onClear())}
          />
          <IconButton icon={X} variant="fill" label={t('selection.clear')} onPress={onClear} />
        </View>
      </View>

      {threads.map(({ reference }) => (
        <Tappable
          key={reference}
          onPress={() => openThread(reference)}
          className="flex-row items-center gap-2 rounded-xl bg-assistant-tint px-3 py-1"
        >
          <Icon as={MessageCircle} size={16} color="assistant" fill="assistant" />
          <Text className="flex-1 text-sm font-medium text-ink">
            {t('selection.thread', { reference })}
          </Text>
          <Icon as={ChevronRight} size={16} color="muted" />
        </Tappable>
      ))}

      <View className="flex-row flex-wrap gap-2">
        <Button
          size="sm"
          variant="tinted"
          label={t('selection.ask')}
          disabled={!online}
          className="max-w-full grow px-2"
          onPress={() => openThread(passage)}
        />
        <Button
          size="sm"
          label={t('selection.start')}
          className="max-w-full grow px-2"
          onPress={() => router.navigate({ pathname: '/sermon/new', params: { passage } })}
        />
      </View>
    </FloatingBar>
  );
}

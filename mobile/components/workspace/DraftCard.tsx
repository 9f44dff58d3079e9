import type { SermonDoc } from '@tertius/core/schemas';
import { estimateMinutes, liveSections, sermonWords } from '@tertius/core/sermon';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { useLooseEnds } from '@/hooks/editor/useLooseEnds';

/** The draft as it now stands, at the foot of the thread. */
export function DraftCard({ doc, onPress }: { doc: SermonDoc; onPress: () => void }) {
  const { t } = useTranslation(['chat', 'editor']);
  const sections = liveSections(doc);
  const words = sermonWords(sections);
  // A collapsed reply hides its verify markers, so the card counts them.
  const { ends } = useLooseEnds(doc.sermon, sections);
  const unverifiedCount = ends.filter(({ kind }) => kind === 'quotation').length;
  return (
    <Tappable
      onPress={onPress}
      accessibilityHint={t('draft.hint')}
      className="flex-row items-center gap-3 rounded-2xl bg-navy p-3"
    >
      <View className="h-10 w-10 items-center justify-center rounded-xl bg-gold">
        <Icon as={ScrollText} color="onGold" />
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} className="text-white">
          {doc.sermon.title}
        </Text>
        <Text className="text-[13px] leading-5 text-white/80">
          {t('draft.length', { minutes: estimateMinutes(words), count: words })}
        </Text>
        {unverifiedCount > 0 && (
          <Text className="text-[13px] font-semibold leading-5 text-amber">
            {t('editor:looseEnds.quotation', { count: unverifiedCount })}
          </Text>
        )}
      </View>
      <Icon as={ChevronRight} color="white" />
    </Tappable>
  );
}

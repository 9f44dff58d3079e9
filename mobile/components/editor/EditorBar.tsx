import type { Section, Sermon } from '@tertius/core/schemas';
import { sermonWords } from '@tertius/core/sermon';
import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLibrary } from '@/hooks/library';
import { BarButton, BottomBar } from './BottomBar';
import type { OpenSheet } from './EditorSheets';
import { LengthBadge } from './LengthBadge';

interface EditorBarProps {
  sermon: Sermon;
  sections: readonly Section[];
  paired: boolean;
  onOpen: OpenSheet;
}

export function EditorBar({ sermon, sections, paired, onOpen }: EditorBarProps) {
  const { t } = useTranslation('editor');
  const library = useLibrary();

  function showOutline() {
    library.flush();
    router.push(`/sermon/${sermon.id}/outline`);
  }

  return (
    <BottomBar>
      <LengthBadge
        words={sermonWords(sections)}
        target={sermon.targetLengthMin}
        onPress={() => onOpen('length')}
      />
      <View className="flex-row">
        {!paired && (
          <BarButton
            icon={MessageCircle}
            label={t('bar.chat')}
            onPress={() => router.dismissTo(`/sermon/${sermon.id}/chat`)}
          />
        )}
        <BarButton icon={ListOrdered} label={t('bar.outline')} onPress={showOutline} />
        <BarButton icon={Share} label={t('bar.export')} onPress={() => onOpen('export')} />
      </View>
    </BottomBar>
  );
}

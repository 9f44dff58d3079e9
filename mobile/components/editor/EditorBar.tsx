import type { Section, Sermon } from '@tertius/core/schemas';
import { sermonWords } from '@tertius/core/sermon';
import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLibrary } from '@/hooks/library';
import { BarButton, BottomBar } from './BottomBar';
import type { OpenSheet } from './EditorSheets';
import { LengthBadge } from './LengthBadge';

interface BarActionsProps {
  sermonId: string;
  paired: boolean;
  onOpen: OpenSheet;
}

const BarActions = memo(function BarActions({ sermonId, paired, onOpen }: BarActionsProps) {
  const { t } = useTranslation('editor');
  const library = useLibrary();

  function showOutline() {
    library.flush();
    router.navigate(`/sermon/${sermonId}/outline`);
  }

  return (
    <View className="flex-row">
      {!paired && (
        <BarButton
          icon={MessageCircle}
          label={t('bar.chat')}
          onPress={() => router.dismissTo(`/sermon/${sermonId}/chat`)}
        />
      )}
      <BarButton icon={ListOrdered} label={t('bar.outline')} onPress={showOutline} />
      <BarButton icon={Share} label={t('bar.export')} onPress={() => onOpen('export')} />
    </View>
  );
});

interface EditorBarProps extends Omit<BarActionsProps, 'sermonId'> {
  sermon: Sermon;
  sections: readonly Section[];
}

export function EditorBar({ sermon, sections, paired, onOpen }: EditorBarProps) {
  return (
    <BottomBar>
      <LengthBadge
        words={sermonWords(sections)}
        target={sermon.targetLengthMin}
        onPress={() => onOpen('length')}
      />
      <BarActions sermonId={sermon.id} paired={paired} onOpen={onOpen} />
    </BottomBar>
  );
}

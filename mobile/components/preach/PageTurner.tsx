import type { OutlineEntry } from '@tertius/core/outline';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarButton, BottomBar } from '@/components/editor/BottomBar';
import { ConfirmDialog, Icon, IconButton, Tappable, Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { delivery, usePreachingLook, type PreachingMode } from '@/stores/preaching';

interface PageTurnerProps {
  mode: PreachingMode;
  previous: OutlineEntry | undefined;
  next: OutlineEntry | undefined;
  onFinish: () => void;
}

export function PageTurner({ mode, previous, next, onFinish }: PageTurnerProps) {
  const { t } = useTranslation('outline');
  const otherMode = mode === 'outline' ? 'manuscript' : 'outline';
  // Finish replaces Next, so a double tap would otherwise end the sermon before its last section.
  const [isConfirming, setConfirming] = useState(false);

  function finish() {
    setConfirming(false);
    delivery.finish();
    onFinish();
  }

  return (
    <BottomBar>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        variant="fill"
        label={t('preach.previous')}
        disabled={!previous}
        className="h-14 w-14 rounded-2xl"
        onPress={() => previous && delivery.turnTo(previous.section.id)}
      />
      <BarButton
        icon={otherMode === 'outline' ? ListOrdered : ScrollText}
        label={t(`preach.mode.${otherMode}`)}
        className="min-w-20"
        onPress={() => usePreachingLook.setState({ mode: otherMode })}
      />
      <Tappable
        aria-label={next && t('preach.nextNamed', { heading: next.heading })}
        className="min-h-14 min-w-28 flex-1 flex-row items-center gap-2 rounded-2xl bg-primary-tint py-1 pl-4 pr-3"
        onPress={() => (next ? delivery.turnTo(next.section.id) : setConfirming(true))}
      >
        <View className="flex-1">
          {next && (
            <Text
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="text-xs font-medium text-primary-strong"
            >
              {t('preach.next')}
            </Text>
          )}
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            variant="label"
            numberOfLines={1}
            className="text-primary-strong"
          >
            {next?.heading ?? t('preach.finish')}
          </Text>
        </View>
        <Icon as={next ? ChevronRight : Check} size={24} color="primaryStrong" />
      </Tappable>
      <ConfirmDialog
        open={isConfirming}
        title={t('preach.finishTitle')}
        message={t('preach.finishMessage')}
        confirmLabel={t('preach.finishConfirm')}
        cancelLabel={t('preach.finishCancel')}
        onConfirm={finish}
        onClose={() => setConfirming(false)}
      />
    </BottomBar>
  );
}

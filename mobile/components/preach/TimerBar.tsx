import { minutesBehind } from '@tertius/core/outline';
import type { Section } from '@tertius/core/schemas';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Column, IconButton, Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useTimer } from '@/hooks/preach/useTimer';
import { delivery } from '@/stores/preaching';

const STEADY_DIGITS = { fontVariant: ['tabular-nums' as const] };

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function Pace({ behind }: { behind: number }) {
  const { t } = useTranslation('outline');
  if (behind > 0) return <Badge tone="warning" label={t('preach.behind', { count: behind })} />;
  if (behind < 0) return <Badge tone="primary" label={t('preach.ahead', { count: -behind })} />;
  return <Badge tone="success" label={t('preach.onTime')} />;
}

interface TimerProps {
  sections: readonly Section[];
  index: number;
  /** Minutes. */
  target: number;
}

function Timer({ sections, index, target }: TimerProps) {
  const { t } = useTranslation('outline');
  const { running, started, seconds } = useTimer();
  const left = target * 60 - seconds;
  const play = started ? 'resume' : 'start';
  return (
    <>
      <IconButton
        icon={running ? Pause : Play}
        variant={running ? 'plain' : 'tinted'}
        label={t(`preach.${running ? 'pause' : play}`)}
        onPress={delivery.toggleTimer}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1 pl-1">
        <View accessible role="timer">
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="text-xl font-bold leading-6 text-ink"
            style={STEADY_DIGITS}
          >
            {clock(seconds)}
          </Text>
          <Text
            variant="meta"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className={left < 0 ? 'font-semibold text-danger' : undefined}
            style={STEADY_DIGITS}
          >
            {t(left < 0 ? 'preach.over' : 'preach.left', { time: clock(Math.abs(left)) })}
          </Text>
        </View>
        {running && (
          <Pace behind={minutesBehind(sections, index, { target, elapsed: seconds / 60 })} />
        )}
        {started && !running && <Badge label={t('preach.paused')} />}
      </View>
    </>
  );
}

export function TimerBar({
  onLeave,
  children,
  ...timer
}: TimerProps & { onLeave: () => void; children: ReactNode }) {
  const { t } = useTranslation('outline');
  return (
    <Column>
      <View className="flex-row items-center gap-1 px-2 py-2">
        <IconButton icon={X} label={t('preach.close')} onPress={onLeave} />
        <Timer {...timer} />
        {children}
      </View>
      <View aria-hidden className="flex-row gap-0.5 px-5">
        {timer.sections.map(({ id, wordCount }, index) => (
          <View
            key={id}
            className={`h-1 min-w-1 rounded-full ${index <= timer.index ? 'bg-primary' : 'bg-line'}`}
            style={{ flexGrow: wordCount }}
          />
        ))}
      </View>
    </Column>
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const RISE_MS = 350;
const DELAYS_MS = [0, 180, 360];

function Dot({ delay }: { delay: number }) {
  const rise = useSharedValue(1);
  // With reduced motion, the dots stay as they start.
  useEffect(
    () => rise.set(withDelay(delay, withRepeat(withTiming(0, { duration: RISE_MS }), -1, true))),
    [rise, delay],
  );
  const style = useAnimatedStyle(() => ({
    opacity: 0.3 + 0.7 * rise.get(),
    transform: [{ translateY: -3 * rise.get() }],
  }));
  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full bg-assistant" />
    </Animated.View>
  );
}

export function TypingDots() {
  const { t } = useTranslation('chat');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('typing')}
      className="h-[26px] flex-row items-center gap-1.5"
    >
      {DELAYS_MS.map((delay) => (
        <Dot key={delay} delay={delay} />
      ))}
    </View>
  );
}

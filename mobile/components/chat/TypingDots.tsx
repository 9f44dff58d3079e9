import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const DELAYS_MS = [0, 180, 360];

// Keyframes run off the JavaScript thread, which the streaming text needs.
const rising: CSSAnimationProperties<ViewStyle> = {
  animationName: {
    from: { opacity: 0.3, transform: [{ translateY: 0 }] },
    to: { opacity: 1, transform: [{ translateY: -3 }] },
  },
  animationDuration: 350,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationFillMode: 'backwards',
};

export const TypingDots = memo(function TypingDots() {
  const { t } = useTranslation('chat');
  const still = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('typing')}
      className="h-[26px] flex-row items-center gap-1.5"
    >
      {DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={still ? undefined : { ...rising, animationDelay }}
        >
          <View className="h-2 w-2 rounded-full bg-assistant" />
        </Animated.View>
      ))}
    </View>
  );
});

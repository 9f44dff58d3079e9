import { StatusBar } from 'expo-status-bar';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOnline } from '@/hooks/useOnline';
import { WindowInsetsContext } from '@/hooks/useWindowInsets';
import { usePulpit } from '@/stores/pulpit';

const BACK_ONLINE_MS = 2_000;
const STRIPS = {
  offline: { Glyph: WifiOff, surface: 'bg-[#B80000]' },
  backOnline: { Glyph: Wifi, surface: 'bg-[#006431]' },
};

type StripName = keyof typeof STRIPS;

function useStripName(): StripName | null {
  const online = useOnline();
  const [wasOffline, setWasOffline] = useState(false);
  if (!online && !wasOffline) setWasOffline(true);
  useEffect(() => {
    if (!online || !wasOffline) return;
    const timer = setTimeout(() => {
      setWasOffline(false);
    }, BACK_ONLINE_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [online, wasOffline]);
  if (!online) return 'offline';
  return wasOffline ? 'backOnline' : null;
}

function Strip({ name, top }: { name: StripName; top: number }) {
  const { t } = useTranslation('sync');
  const { Glyph, surface } = STRIPS[name];
  const message = t(name);
  useAnnouncement(message);
  return (
    <View className={`overflow-hidden ${surface}`}>
      <StatusBar style="light" />
      <Animated.View entering={FadeInUp.duration(300)}>
        <View
          role="alert"
          style={{ paddingTop: top + 8 }}
          className={`flex-row items-center justify-center gap-2 px-4 pb-2 ${surface}`}
        >
          <Glyph aria-hidden size={16} color="white" />
          <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="shrink text-sm font-medium text-white"
          >
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

/** Pushes the screens down rather than covering their headers. It never shows in the pulpit. */
export function OfflineBanner({ children }: { children: ReactNode }) {
  const name = useStripName();
  const shown = usePulpit((pulpit) => pulpit.active) ? null : name;
  const insets = useSafeAreaInsets();
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  return (
    <View className="flex-1">
      {shown && <Strip name={shown} top={insets.top} />}
      <WindowInsetsContext value={insets}>
        <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
    </View>
  );
}

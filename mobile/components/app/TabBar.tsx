import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Feather from 'lucide-react-native/icons/feather';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { GRADIENTS, MAX_BAR_FONT_SCALE, SHADOWS } from '@/constants/theme';
import { classNames } from '@/lib/classNames';
import { haptics } from '@/lib/haptics';

export const TABS = [
  { route: 'index', label: 'tabs.sermons', icon: Feather },
  { route: 'bible', label: 'tabs.bible', icon: BookOpen },
  { route: 'settings', label: 'tabs.settings', icon: Settings },
] as const;

/** Along the bottom of a phone; a rail down the left of a wide screen. */
export function TabBar({ state, navigation, insets, rail }: BottomTabBarProps & { rail: boolean }) {
  const { t } = useTranslation();
  const current = state.routes[state.index];

  function open(route: string) {
    haptics.light();
    // A press on the open tab scrolls its list to the top.
    if (route === current?.name)
      navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    else navigation.navigate(route);
  }

  return (
    <View
      role="navigation"
      className={classNames('border-line bg-card', rail ? 'border-r' : 'border-t')}
      style={[
        { paddingBottom: insets.bottom, paddingLeft: insets.left },
        rail ? { paddingTop: insets.top } : { paddingRight: insets.right, ...SHADOWS.bar },
      ]}
    >
      {/* The Sermons tab has a light status bar, whose clock would be invisible on a white rail. */}
      {rail && current?.name === 'index' && (
        <View
          className="absolute -right-px left-0 top-0"
          style={{ height: insets.top, backgroundColor: GRADIENTS.listHeader[0] }}
        />
      )}
      <View role="tablist" className={rail ? 'min-w-24 gap-2 pt-4' : 'flex-row'}>
        {TABS.map(({ route, label, icon }) => {
          const active = route === current?.name;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={active}
              onPress={() => open(route)}
              className={classNames(
                'min-h-16 items-center justify-center gap-1 p-2',
                !rail && 'flex-1',
              )}
            >
              {active && (
                <View
                  className={classNames(
                    'absolute bg-primary',
                    rail
                      ? 'left-0 h-2/3 w-[3px] rounded-r-full'
                      : 'top-0 h-[3px] w-1/2 rounded-b-full',
                  )}
                />
              )}
              <Icon
                as={icon}
                size={24}
                color={active ? 'primary' : 'muted'}
                fill={active ? 'primaryTint' : undefined}
              />
              <Text
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className={classNames(
                  'text-xs font-medium',
                  active ? 'text-primary' : 'text-muted',
                )}
              >
                {t(label)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

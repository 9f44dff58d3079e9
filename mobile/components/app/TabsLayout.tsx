import { Tabs } from 'expo-router/js-tabs';
import { ThemeScope } from '@/components/ui';
import { useReadingTheme } from '@/hooks/bible/useReadingTheme';
import { useTheme } from '@/hooks/useTheme';
import { useWideLayout } from '@/hooks/useWideLayout';
import { TABS, TabBar } from './TabBar';

export function TabsLayout() {
  const rail = useWideLayout();
  const appTheme = useTheme();
  const readingTheme = useReadingTheme().theme;
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={(props) => (
        <ThemeScope
          theme={TABS[props.state.index]?.route === 'bible' ? readingTheme : appTheme}
          className={rail ? 'flex-row' : ''}
        >
          <TabBar {...props} rail={rail} />
        </ThemeScope>
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import { useWideLayout } from '@/hooks/useWideLayout';
import { TABS, TabBar } from './TabBar';

export function TabsLayout() {
  const rail = useWideLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} rail={rail} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

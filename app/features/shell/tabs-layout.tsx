import { msg } from '@lingui/core/macro';
import { Tabs } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { TabBar, type TabDefinition } from './tab-bar';

const TABS: TabDefinition[] = [
  { routeName: 'index', label: msg`Feed`, icon: Newspaper },
  { routeName: 'watchlist', label: msg`Watchlist`, icon: Star },
  { routeName: 'calendar', label: msg`Calendar`, icon: Calendar },
  { routeName: 'settings', label: msg`Settings`, icon: SlidersHorizontal },
];

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabLook } from '@/components/ui/tab-bar';

import { RestingTab } from './resting-tab';

const TABS: Record<string, TabLook> = {
  index: { label: 'Home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  history: { label: 'History', icon: 'chart-box-outline', activeIcon: 'chart-box' },
  'find-fuel': { label: 'Find Fuel', icon: 'tag-outline', activeIcon: 'tag' },
  service: { label: 'Service', icon: 'wrench-outline', activeIcon: 'wrench' },
};

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <RestingTab>{children}</RestingTab>}
      tabBar={(props) => <TabBar {...props} tabs={TABS} />}
    />
  );
}

import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { router, Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { Icon } from '@/components/ui/Icon';

import { useLearner } from './useLearner';

function getTabOptions(
  title: string,
  icon: 'today' | 'albums' | 'stats-chart' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={size} color={focused ? 'accent' : 'textSecondary'} />
    ),
  };
}

export function LearnerTabs(): ReactNode {
  const { learner } = useLearner();
  const action = { label: 'New routine', onPress: () => router.navigate(`/learner/${learner.id}/new-routine`) };
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} action={action} />}>
      <Tabs.Screen name="today" options={getTabOptions('Today', 'today')} />
      <Tabs.Screen name="routines" options={getTabOptions('Routines', 'albums')} />
      <Tabs.Screen name="progress" options={getTabOptions('Progress', 'stats-chart')} />
      <Tabs.Screen name="settings" options={getTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}

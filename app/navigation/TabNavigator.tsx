import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/components/features/learn/home/HomeScreen';
import { TabBar } from '@/components/layout/TabBar';
import type { TabParamList } from '@/src/navigation/routes';

const Tab = createBottomTabNavigator<TabParamList>();

function LearnTab(): ReactNode {
  return <HomeScreen />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="LearnTab" component={LearnTab} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DailyHomeCard } from '@/components/features/daily/DailyHomeCard';
import { DailyScreen } from '@/components/features/daily/DailyScreen';
import { HomeScreen } from '@/components/features/home/HomeScreen';
import { PlaygroundTabScreen } from '@/components/features/playground/PlaygroundScreen';
import { ProjectsScreen } from '@/components/features/projects/ProjectsScreen';
import { TestsScreen } from '@/components/features/tests/list/TestsScreen';
import { TabBar } from '@/components/layout/TabBar';
import type { TabParamList } from '@/src/navigation/routes';

import { ActiveScreenProvider } from './ActiveScreenProvider';

const Tab = createBottomTabNavigator<TabParamList>();

function LearnTab(): ReactNode {
  return (
    <HomeScreen>
      <DailyHomeCard />
    </HomeScreen>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ActiveScreenProvider>{children}</ActiveScreenProvider>}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="LearnTab" component={LearnTab} />
      <Tab.Screen name="TestsTab" getComponent={() => TestsScreen} />
      {/* useDailyPage must render at midnight while its tab is hidden, to drop the old date. */}
      <Tab.Screen
        name="DailyTab"
        getComponent={() => DailyScreen}
        options={{ freezeOnBlur: false }}
      />
      <Tab.Screen name="ProjectsTab" getComponent={() => ProjectsScreen} />
      <Tab.Screen name="PlaygroundTab" getComponent={() => PlaygroundTabScreen} />
    </Tab.Navigator>
  );
}

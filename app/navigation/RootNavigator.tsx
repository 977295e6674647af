import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ChallengeSearchScreen } from '@/components/features/challenges/ChallengeSearchScreen';
import { ChallengesScreen } from '@/components/features/challenges/ChallengesScreen';
import { DailyHistoryScreen } from '@/components/features/daily/history/DailyHistoryScreen';
import { ExerciseScreen } from '@/components/features/exercises/ExerciseScreen';
import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import { ModulesScreen } from '@/components/features/modules/ModulesScreen';
import { PlacementScreen } from '@/components/features/placement/PlacementScreen';
import { PlaygroundScreen } from '@/components/features/playground/PlaygroundScreen';
import { PracticeScreen } from '@/components/features/practice/PracticeScreen';
import { PracticeRoundScreen } from '@/components/features/practice/round/PracticeRoundScreen';
import { ProgramsScreen } from '@/components/features/programs/ProgramsScreen';
import { ProgressScreen } from '@/components/features/progress/ProgressScreen';
import { ProjectDetailScreen } from '@/components/features/projects/ProjectDetailScreen';
import { GuideScreen } from '@/components/features/reference/guide/GuideScreen';
import { ReferenceScreen } from '@/components/features/reference/ReferenceScreen';
import { CheatSheetScreen } from '@/components/features/reference/sheet/CheatSheetScreen';
import { SearchScreen } from '@/components/features/search/SearchScreen';
import { AboutScreen } from '@/components/features/settings/about/AboutScreen';
import { SettingsScreen } from '@/components/features/settings/SettingsScreen';
import { TestAttemptScreen } from '@/components/features/tests/attempt/TestAttemptScreen';
import { TestHistoryScreen } from '@/components/features/tests/history/TestHistoryScreen';
import { TestResultScreen } from '@/components/features/tests/result/TestResultScreen';
import { TraceScreen } from '@/components/features/trace/TraceScreen';
import { navigationRef } from '@/src/navigation/navigationRef';
import type { RootStackParamList } from '@/src/navigation/routes';
import { COLORS, type ColorScheme } from '@/src/theme/colors';
import { useThemeScheme } from '@/src/theme/ThemeContext';

import { ActiveScreenProvider } from './ActiveScreenProvider';
import { StackLimiter } from './StackLimiter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a full-screen swipe pops the route, which conflicts with the slider and the editor. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const scheme = useThemeScheme();
  const theme = createNavigationTheme(scheme);
  // The route that last received viewDidAppear. Android's dialogs do not depend on transitions.
  const [appearedKey, setAppearedKey] = useState<string>();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        layout={(props) => <StackLimiter {...props} />}
        screenLayout={({ route, children }) => (
          <ActiveScreenProvider
            hasAppeared={appearedKey === undefined || appearedKey === route.key}
          >
            {children}
          </ActiveScreenProvider>
        )}
        screenListeners={{
          transitionEnd: ({ data, target }) => {
            if (Platform.OS === 'ios' && !data.closing) setAppearedKey(target);
          },
        }}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Modules" getComponent={() => ModulesScreen} />
        <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
        <Stack.Screen
          name="Playground"
          getComponent={() => PlaygroundScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Programs" getComponent={() => ProgramsScreen} />
        <Stack.Screen
          name="Exercise"
          getComponent={() => ExerciseScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Challenges" getComponent={() => ChallengesScreen} />
        <Stack.Screen name="ChallengeSearch" getComponent={() => ChallengeSearchScreen} />
        <Stack.Screen name="DailyHistory" getComponent={() => DailyHistoryScreen} />
        <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
        <Stack.Screen name="PracticeRound" getComponent={() => PracticeRoundScreen} />
        <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Stack.Screen name="ProjectDetail" getComponent={() => ProjectDetailScreen} />
        <Stack.Screen name="Reference" getComponent={() => ReferenceScreen} />
        <Stack.Screen name="CheatSheet" getComponent={() => CheatSheetScreen} />
        <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
        <Stack.Screen name="Search" getComponent={() => SearchScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="TestAttempt" getComponent={() => TestAttemptScreen} />
        <Stack.Screen name="TestResult" getComponent={() => TestResultScreen} />
        <Stack.Screen name="TestHistory" getComponent={() => TestHistoryScreen} />
        <Stack.Screen name="Placement" getComponent={() => PlacementScreen} />
        <Stack.Screen name="Trace" getComponent={() => TraceScreen} options={EDGE_SWIPE_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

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
        <Stack.Screen name="Modules" component={ModulesScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="Playground" component={PlaygroundScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Programs" component={ProgramsScreen} />
        <Stack.Screen name="Exercise" component={ExerciseScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Challenges" component={ChallengesScreen} />
        <Stack.Screen name="ChallengeSearch" component={ChallengeSearchScreen} />
        <Stack.Screen name="DailyHistory" component={DailyHistoryScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="PracticeRound" component={PracticeRoundScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="Reference" component={ReferenceScreen} />
        <Stack.Screen name="CheatSheet" component={CheatSheetScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="TestAttempt" component={TestAttemptScreen} />
        <Stack.Screen name="TestResult" component={TestResultScreen} />
        <Stack.Screen name="TestHistory" component={TestHistoryScreen} />
        <Stack.Screen name="Placement" component={PlacementScreen} />
        <Stack.Screen name="Trace" component={TraceScreen} options={EDGE_SWIPE_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from './routes';

type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Works in a tab too, because a navigation object inherits the actions of its parent stack. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

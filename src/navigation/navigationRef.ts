import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

import { navigationRef } from '@/src/navigation/navigationRef';
import type { RootStackParamList } from '@/src/navigation/routes';
import { CommonActions } from '@react-navigation/native';

export type AppRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export function navigateToRoute({ name, params }: AppRoute): void {
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

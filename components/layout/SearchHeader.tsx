import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentProps, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';

import { StackHeader } from './StackHeader';

/** Focuses its field on mount, and dismisses the keyboard when the screen loses focus. */
export function SearchHeader(props: ComponentProps<typeof SearchField>): ReactNode {
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));
  return (
    <StackHeader>
      <SearchField autoFocus {...props} />
    </StackHeader>
  );
}

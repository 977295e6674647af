import { render, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { ThemeProvider } from '@/app/providers/ThemeProvider';

it.each([
  ['light', 'dark'],
  ['dark', 'light'],
] as const)("gives Android's navigation bar %s buttons in the %s theme", (style, preference) => {
  render(<ThemeProvider preference={preference}>{null}</ThemeProvider>);

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(style);
});

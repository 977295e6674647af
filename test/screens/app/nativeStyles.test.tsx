import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import '@/global.css';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { ThemeVariables } from '@/components/ui/ThemeVariables';
import { ThemeContext } from '@/src/theme/ThemeContext';

type HostElement = typeof screen.root;

function getClippingView(): HostElement {
  return screen.root.find(
    ({ type, props }: HostElement) =>
      typeof type === 'string' && StyleSheet.flatten(props.style)?.overflow === 'hidden',
  );
}

describe('a clipping view that loses its border', () => {
  it('keeps a borderWidth in a disabled outline Button', () => {
    render(<Button variant="outline" label="Back" disabled onPress={jest.fn()} />);

    expect(getClippingView()).toHaveStyle({ borderWidth: 0 });
  });

  it('keeps a borderWidth in a selected chip', () => {
    render(
      <ChipRow
        label="Filter"
        chips={[{ value: 'all', label: 'All' }]}
        value="all"
        onChange={jest.fn()}
      />,
    );

    expect(getClippingView()).toHaveStyle({ borderWidth: 0 });
  });
});

it('recolours a memoised element when the theme changes', () => {
  const element = (
    <ThemeVariables>
      <View testID="page" className="bg-background" />
    </ThemeVariables>
  );
  render(<ThemeContext value="light">{element}</ThemeContext>);

  screen.rerender(<ThemeContext value="dark">{element}</ThemeContext>);

  expect(screen.getByTestId('page')).toHaveStyle({ backgroundColor: 'rgba(9, 9, 11, 1)' });
});

describe('Text at a system font scale of 2', () => {
  beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2));

  it('keeps its lineHeight within its limit', () => {
    render(<Text>Body</Text>);

    expect(screen.getByText('Body')).toHaveStyle({ lineHeight: 26 });
  });

  it('drops its lineHeight past its limit, on Android only', () => {
    render(<Text maxFontSizeMultiplier={1.3}>Body</Text>);

    const { lineHeight } = StyleSheet.flatten(screen.getByText('Body').props.style);
    expect(lineHeight).toBe(Platform.OS === 'android' ? undefined : 26);
  });
});

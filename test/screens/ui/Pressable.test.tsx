import { fireEvent, render, screen } from '@testing-library/react-native';

import { Pressable } from '@/components/ui/Pressable';

function createTouchEvent(timestamp: number) {
  return { nativeEvent: { timestamp, pageX: 100, pageY: 100 } };
}

function tapButton(startTimestamp: number, endTimestamp = startTimestamp + 50) {
  fireEvent(screen.getByRole('button'), 'pressIn', createTouchEvent(startTimestamp));
  fireEvent.press(screen.getByRole('button'), createTouchEvent(endTimestamp));
}

describe('Pressable', () => {
  it('drops a second tap that begins within the timeout and ends after it', () => {
    const onPress = jest.fn();
    render(<Pressable role="button" onPress={onPress} />);

    tapButton(1000);
    tapButton(1300, 1600);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("accepts a screen reader's activation after a cancelled second touch", () => {
    const onPress = jest.fn();
    render(<Pressable role="button" onPress={onPress} />);
    tapButton(5000);
    fireEvent(screen.getByRole('button'), 'pressIn', createTouchEvent(5200));

    fireEvent.press(screen.getByRole('button'), { nativeEvent: {} });

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

import { act, render, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import { ProgressSegment } from '@/components/ui/ProgressSegment';
import { Sheet } from '@/components/ui/Sheet';
import { playResultHaptic } from '@/src/services/haptics';
import { showToast } from '@/src/stores/toastStore';
import { flushUpdates } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderScreen';
import { advanceTime } from '@/test/support/time';

describe('Sheet', () => {
  const onDismiss = jest.fn();

  function renderSheet() {
    return renderComponent(<Sheet onDismiss={onDismiss}>{null}</Sheet>);
  }

  it.each([
    ['closes after a long drag', { translationY: 150, velocityY: 0 }, 1],
    ['closes after a short, fast drag', { translationY: 30, velocityY: 1500 }, 1],
    ['stays open after a short, slow drag', { translationY: 30, velocityY: 100 }, 0],
    ['stays open after a drag that reverses', { translationY: 150, velocityY: -1000 }, 0],
  ])('%s', async (_, event, callCount) => {
    await renderSheet();

    fireGestureHandler(getByGestureTestId('sheet-drag'), [event]);
    await flushUpdates();

    expect(onDismiss).toHaveBeenCalledTimes(callCount);
  });

  it('keeps its content above the keyboard', async () => {
    jest.mocked(useReanimatedKeyboardAnimation).mockReturnValue({ height: { get: () => -300 } });

    await renderSheet();

    expect(screen.getByTestId('sheet-bottom-spacer')).toHaveStyle({ height: 300 });
  });

  it('shows a toast only once', async () => {
    await renderSheet();

    act(() => showToast('Copied', 'success'));

    expect(screen.getAllByText('Copied', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('ProgressSegment', () => {
  it('plays a haptic when it fills', async () => {
    render(<ProgressSegment isFilled={false} />);

    screen.rerender(<ProgressSegment isFilled />);
    await advanceTime(500);

    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
  });

  it('plays no haptic when it mounts filled', async () => {
    render(<ProgressSegment isFilled />);
    await advanceTime(500);

    expect(performAndroidHapticsAsync).not.toHaveBeenCalled();
  });
});

describe('playResultHaptic', () => {
  it.each([
    [29, []],
    [30, [['reject']]],
  ])('at API level %i requests the system haptics %j', (apiLevel, expectedCalls) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);

    playResultHaptic(false);

    expect(jest.mocked(performAndroidHapticsAsync).mock.calls).toEqual(expectedCalls);
  });
});

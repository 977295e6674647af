import { screen } from '@testing-library/react-native';

/** Returns the host view that the screen's only TargetOutline surrounds. */
export function getMarkedView() {
  let view = screen.getByTestId('target-outline').parent;
  while (typeof view.type !== 'string') view = view.parent;
  return view;
}

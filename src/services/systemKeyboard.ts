import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import type { SoftKeyboard } from './keyboard';

/** The events on which KeyboardController updates its state, before any other listener runs. */
const STATE_EVENTS = ['keyboardWillShow', 'keyboardDidHide'] as const;

export const systemKeyboard: SoftKeyboard = {
  getHeight: () => (KeyboardController.isVisible() ? KeyboardController.state().height : 0),
  subscribe: (listener) => {
    const subscriptions = STATE_EVENTS.map((name) => KeyboardEvents.addListener(name, listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

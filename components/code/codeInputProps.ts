import { Platform, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/src/theme/typography';

/** For a TextInput whose text must stay exactly as it is typed. */
export const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  // TextInput has no switch for smart punctuation, which this iOS keyboard lacks.
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'default',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
};

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/src/queries/settings';

import { CodeText } from './CodeText';
import { wrapCode } from './wrapCode';

/** The advance width of Roboto Mono, in em, rounded up. */
const CHARACTER_WIDTH_RATIO = 0.601;

/** Code inside a control, which cannot also scroll sideways. `width` is the space available. */
export function WrappedCode({ code, width }: { code: string; width: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const characterWidth = useSettings().codeFontSize * fontScale * CHARACTER_WIDTH_RATIO;
  return (
    <CodeText className="shrink">{wrapCode(code, Math.floor(width / characterWidth))}</CodeText>
  );
}

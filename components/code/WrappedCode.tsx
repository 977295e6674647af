import type { ReactNode } from 'react';

import { useSettings } from '@/src/queries/settings';
import { useCharacterWidth } from '@/src/theme/useCharacterWidth';

import { CodeText } from './CodeText';
import { wrapCode } from './wrapCode';

/** Code inside a control, which cannot also scroll sideways. `width` is the space available. */
export function WrappedCode({ code, width }: { code: string; width: number }): ReactNode {
  const characterWidth = useCharacterWidth(useSettings().codeFontSize);
  return (
    <CodeText className="shrink">{wrapCode(code, Math.floor(width / characterWidth))}</CodeText>
  );
}

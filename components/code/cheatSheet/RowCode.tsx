import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/src/queries/settings';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';
import { useCharacterWidth } from '@/src/theme/useCharacterWidth';

import { CodeSpans, CodeText } from '../CodeText';
import { wrapHighlightedCode } from '../wrapCode';

interface RowCodeProps {
  code: string;
  /** The part of the screen's column that the code cannot use. */
  reservedWidth: number;
}

/** The code of a cheat sheet's row, wrapped to fit. */
export function RowCode({ code, reservedWidth }: RowCodeProps): ReactNode {
  const { codeFontSize } = useSettings();
  const columnWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const codeWidth = columnWidth - 2 * SCREEN_GUTTER - reservedWidth;
  const columnCount = Math.floor(codeWidth / useCharacterWidth(codeFontSize));
  return (
    <CodeText className="grow">
      <CodeSpans spans={wrapHighlightedCode(code, columnCount)} />
    </CodeText>
  );
}

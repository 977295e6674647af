import type { ReactNode } from 'react';

import { TextSpan } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { TerminalColor } from '@/src/python/terminal/textStyle';
import type { OutputChunk } from '@/src/python/types';
import type { ColorToken } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

import { CodeText } from './CodeText';

/** Each has a contrast of 4.5:1 with `codeBackground`, so either can be the text on the other. */
const TERMINAL_COLOR_TOKENS: Record<TerminalColor, ColorToken> = {
  red: 'terminalRed',
  green: 'terminalGreen',
  yellow: 'terminalYellow',
  blue: 'terminalBlue',
  magenta: 'terminalMagenta',
  cyan: 'terminalCyan',
  grey: 'terminalGrey',
};

function getTextColor({ stream, kind, style }: OutputChunk): ColorToken {
  if (kind === 'truncation') return 'textMuted';
  if (kind === 'answer') return 'primary';
  if (style?.backgroundColor) return 'codeBackground';
  if (style?.color) return TERMINAL_COLOR_TOKENS[style.color];
  return stream === 'stderr' ? 'danger' : 'codeText';
}

/** One block of a rendered screen. */
export function OutputText({ chunks }: { chunks: OutputChunk[] }): ReactNode {
  const colors = useColors();

  function renderChunk(chunk: OutputChunk, index: number): ReactNode {
    const { text, kind, style } = chunk;
    const color = getTextColor(chunk);
    const isBold = kind === 'answer' || style?.isBold;
    const backgroundColor = kind ? undefined : style?.backgroundColor;
    if (color === 'codeText' && !isBold) return text;
    return (
      <TextSpan
        key={index}
        color={color}
        font={isBold ? 'monoBold' : 'mono'}
        style={
          backgroundColor && { backgroundColor: colors[TERMINAL_COLOR_TOKENS[backgroundColor]] }
        }
      >
        {kind === 'truncation' ? t('run.truncated') : text}
      </TextSpan>
    );
  }

  return <CodeText selectable>{chunks.map(renderChunk)}</CodeText>;
}

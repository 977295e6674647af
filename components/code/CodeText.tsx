import { createContext, Fragment, useContext, type ReactNode } from 'react';

import { Text, TextSpan, type TextProps } from '@/components/ui/Text';
import { highlightPython, type CodeSpan } from '@/src/content/highlightPython';
import { useSettings } from '@/src/queries/settings';
import { getCodeLineHeight } from '@/src/theme/metrics';

/** Monospace text at the code font size of the settings. */
export function CodeText({
  color = 'codeText',
  style,
  ...props
}: Omit<TextProps, 'variant'>): ReactNode {
  const { codeFontSize } = useSettings();
  const lineHeight = getCodeLineHeight(codeFontSize);
  return (
    <Text
      font="mono"
      color={color}
      style={[{ fontSize: codeFontSize, lineHeight }, style]}
      {...props}
    />
  );
}

/** One line of `highlightPython`, for use inside a `CodeText`. */
export function CodeSpans({ spans }: { spans: CodeSpan[] }): ReactNode {
  // The React Compiler does not detect a component whose JSX is all inside callbacks.
  'use memo';
  return spans.map(({ text, token }, index) =>
    token ? (
      <TextSpan key={index} color={token}>
        {text}
      </TextSpan>
    ) : (
      text
    ),
  );
}

/** False around off-screen code. Plain text has the same layout, and is much cheaper to mount. */
export const IsCodeHighlightedContext = createContext(true);

/** The coloured lines of `code`, for use inside a `CodeText`. */
export function HighlightedCode({ code }: { code: string }): ReactNode {
  const isHighlighted = useContext(IsCodeHighlightedContext);
  if (!isHighlighted) return code;
  return highlightPython(code).map((spans, index) => (
    <Fragment key={index}>
      {index > 0 && '\n'}
      <CodeSpans spans={spans} />
    </Fragment>
  ));
}

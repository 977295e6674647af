import type { ReactNode } from 'react';

import { Text, TextSpan, type TextProps } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { ExcerptSpan } from '@/src/search/excerpts';

function renderSpan({ text, isCode, isMatch }: ExcerptSpan, index: number): ReactNode {
  if (isMatch) {
    return (
      <TextSpan
        key={index}
        font={isCode ? 'monoBold' : 'bold'}
        color="text"
        className="bg-primary-graphic/20"
      >
        {text}
      </TextSpan>
    );
  }
  return isCode ? (
    <TextSpan key={index} font="mono" color="text">
      {text}
    </TextSpan>
  ) : (
    text
  );
}

export function MarkedText({ spans, ...props }: TextProps & { spans: ExcerptSpan[] }): ReactNode {
  return <Text {...props}>{spans.map(renderSpan)}</Text>;
}

/** Explains a result whose text lacks the word that was typed. */
export function MatchedAlias({ alias }: { alias: string }): ReactNode {
  return (
    <MarkedText
      variant="caption"
      spans={[
        { text: `${t('search.alias')} `, isCode: false, isMatch: false },
        { text: alias, isCode: false, isMatch: true },
      ]}
    />
  );
}

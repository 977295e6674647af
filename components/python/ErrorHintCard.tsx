import type { ReactNode } from 'react';

import { t } from '@/src/i18n/i18n';
import { fillHintTemplate, selectErrorHint } from '@/src/python/errorHints';
import type { PythonError } from '@/src/python/types';
import { useCatalog } from '@/src/services/useCatalog';

import { HintCallout } from './HintCallout';
import { LineQuote } from './LineQuote';

interface ErrorHintCardProps {
  error: PythonError;
  /** The program that raised `error`. */
  code: string;
  /** Adds the line of `error` as a button. */
  onShowLine?: (lineNumber: number) => void;
}

/** Explains `error`, which is TIME_LIMIT_ERROR for a timeout. Renders nothing without a hint. */
export function ErrorHintCard({ error, code, onShowLine }: ErrorHintCardProps): ReactNode {
  const query = { ...error, code };
  const hint = selectErrorHint(useCatalog().errorHints, query);
  if (!hint) return null;

  return (
    <HintCallout
      title={t('run.hintTitle')}
      quote={
        onShowLine &&
        error.lineNumber !== null && (
          <LineQuote code={code} lineNumber={error.lineNumber} onShowLine={onShowLine} />
        )
      }
      text={fillHintTemplate(hint, query)}
      lessonId={hint.lessonId}
    />
  );
}

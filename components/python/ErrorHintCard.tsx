import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fillHintTemplate, selectErrorHint, type HintQuery } from '@/src/python/errorHints';
import { useCatalog } from '@/src/services/useCatalog';

import { HintCallout } from './HintCallout';

/** Explains `error`, which is TIME_LIMIT_ERROR for a timeout. Renders nothing without a hint. */
export function ErrorHintCard({ error }: { error: HintQuery }): ReactNode {
  const { t } = useTranslation();
  const hint = selectErrorHint(useCatalog().errorHints, error);
  if (!hint) return null;

  return (
    <HintCallout
      title={t('run.hintTitle')}
      text={fillHintTemplate(hint, error.message)}
      lessonId={hint.lessonId}
    />
  );
}

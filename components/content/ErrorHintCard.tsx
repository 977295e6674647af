import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useCatalog } from '@/src/content/useCatalog';
import { fillHintTemplate, selectErrorHint, type HintQuery } from '@/src/domain/errorHints';

import { InlineMarkdown } from './InlineMarkdown';
import { CalloutLessonLink } from './LessonLink';

/** Explains `error`, which is TIME_LIMIT_ERROR for a timeout. Renders nothing without a hint. */
export function ErrorHintCard({ error }: { error: HintQuery }): ReactNode {
  const { t } = useTranslation();
  const hint = selectErrorHint(useCatalog().errorHints, error);
  if (!hint) return null;

  return (
    <Callout title={t('run.hintTitle')} icon={Lightbulb} tone="warning">
      <InlineMarkdown variant="bodySmall" source={fillHintTemplate(hint, error.message)} />
      <CalloutLessonLink lessonId={hint.lessonId} color="warning" />
    </Callout>
  );
}

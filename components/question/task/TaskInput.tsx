import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeOutput } from '@/components/code/CodeOutput';
import type { Task } from '@/src/content/taskTypes';

/** The section of a `CodePanel` with the task's `stdin`, if it has any. */
export function TaskInput({ task: { stdin } }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  return stdin !== undefined && <CodeOutput label={t('content.code.input')} text={stdin} />;
}

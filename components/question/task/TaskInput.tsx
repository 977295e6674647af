import type { ReactNode } from 'react';

import { CodeOutput } from '@/components/code/CodeOutput';
import type { Task } from '@/src/content/taskTypes';
import { t } from '@/src/i18n/i18n';

/** The section of a `CodePanel` with the task's `stdin`, if it has any. */
export function TaskInput({ task: { stdin } }: { task: Task }): ReactNode {
  return stdin !== undefined && <CodeOutput label={t('content.code.input')} text={stdin} />;
}

import { resetProgress } from '@/src/database/resetProgress';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { RESOURCES } from './queryKeys';
import { recordReset } from './staleWrites';

export function useResetProgress(): DatabaseMutation<void> {
  return useDatabaseMutation(resetProgress, [...RESOURCES], { onCommit: recordReset });
}

import type { Reader } from '@/src/database/database';
import { useDatabase } from '@/src/database/DatabaseContext';
import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { showToast } from '@/src/stores/toastStore';

/** After a failure it shows a toast, and resolves to `undefined`. */
export type DatabaseRead<Input, Data> = (input: Input) => Promise<Data | undefined>;

/** For data that an action needs and no screen shows. The read follows every queued write. */
export function useDatabaseRead<Input, Data>(
  read: (reader: Reader, input: Input) => Promise<Data>,
): DatabaseRead<Input, Data> {
  const database = useDatabase();
  return (input) =>
    database
      .runQuery((reader) => read(reader, input))
      .catch((error: unknown) => {
        logError('Cannot read the database', error);
        showToast(t('common.loadFailed.message'), 'error');
        return undefined;
      });
}

import { setStringAsync } from 'expo-clipboard';

import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { showToast } from '@/src/stores/toastStore';

/** Writes `code` to the clipboard, and shows the outcome in a toast. */
export async function copyCode(code: string): Promise<void> {
  const isCopied = await setStringAsync(code).catch((error: unknown) => {
    logError('Cannot write to the clipboard', error);
    return false;
  });
  if (isCopied) showToast(t('content.code.copied'), 'success');
  else showToast(t('content.code.copyFailed'), 'error');
}

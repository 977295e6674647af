import { t } from '@/src/i18n/i18n';
import { countCodePoints, MAX_CODE_LENGTH } from '@/src/python/limits';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

/** An edit dismisses a toast with this source, which can cover the editor above a keyboard. */
export const CODE_TOAST_SOURCE = 'codeValidation';

/** Returns a predicate for runnable `code`. It shows an error toast, or dismisses the last one. */
export function useCodeValidation(): (code: string) => boolean {
  function findErrorMessage(code: string): string | undefined {
    if (code.trim() === '') return t('editor.empty');
    const excessLength = countCodePoints(code) - MAX_CODE_LENGTH;
    if (excessLength <= 0) return undefined;
    return t('editor.tooLong', { count: excessLength, maxLength: MAX_CODE_LENGTH });
  }

  return (code) => {
    const errorMessage = findErrorMessage(code);
    if (errorMessage) showToast(errorMessage, 'error', CODE_TOAST_SOURCE);
    else dismissToastFrom(CODE_TOAST_SOURCE);
    return errorMessage === undefined;
  };
}

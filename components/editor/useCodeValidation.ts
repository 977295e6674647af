import { useTranslation } from 'react-i18next';

import { countCodePoints, MAX_CODE_LENGTH } from '@/src/python/limits';
import { dismissToastFrom, showToast } from '@/src/stores/toastStore';

const TOAST_SOURCE = 'codeValidation';

/** Returns a function that tells whether `code` may run, and shows the reason until it may. */
export function useCodeValidation(): (code: string) => boolean {
  const { t } = useTranslation();

  function findErrorMessage(code: string): string | undefined {
    if (code.trim() === '') return t('editor.empty');
    const count = countCodePoints(code) - MAX_CODE_LENGTH;
    return count > 0 ? t('editor.tooLong', { count, maxLength: MAX_CODE_LENGTH }) : undefined;
  }

  return (code) => {
    const errorMessage = findErrorMessage(code);
    if (errorMessage) showToast(errorMessage, 'error', TOAST_SOURCE);
    else dismissToastFrom(TOAST_SOURCE);
    return errorMessage === undefined;
  };
}

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { countCodePoints, MAX_CODE_LENGTH } from '@/src/python/limits';
import { dismissToast, showToast, useToastStore } from '@/src/stores/toastStore';

/** Returns a function that tells whether `code` may run, and shows the reason until it may. */
export function useCodeValidation(): (code: string) => boolean {
  const { t } = useTranslation();
  const lastErrorMessageRef = useRef<string>(undefined);

  function findErrorMessage(code: string): string | undefined {
    if (code.trim() === '') return t('editor.empty');
    const count = countCodePoints(code) - MAX_CODE_LENGTH;
    return count > 0 ? t('editor.tooLong', { count, maxLength: MAX_CODE_LENGTH }) : undefined;
  }

  return (code) => {
    const errorMessage = findErrorMessage(code);
    if (errorMessage) showToast(errorMessage, 'error');
    else if (useToastStore.getState().toast?.message === lastErrorMessageRef.current)
      dismissToast();
    lastErrorMessageRef.current = errorMessage;
    return errorMessage === undefined;
  };
}

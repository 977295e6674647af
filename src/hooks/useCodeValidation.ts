import { useTranslation } from 'react-i18next';

import { countCodePoints, MAX_CODE_LENGTH } from '@/src/services/python/limits';
import { showToast } from '@/src/stores/toastStore';

/** Returns a function that tells whether `code` may run, and shows the reason when it may not. */
export function useCodeValidation(): (code: string) => boolean {
  const { t } = useTranslation();

  function findRefusal(code: string): string | undefined {
    if (code.trim() === '') return t('editor.empty');
    const count = countCodePoints(code) - MAX_CODE_LENGTH;
    return count > 0 ? t('editor.tooLong', { count, maxLength: MAX_CODE_LENGTH }) : undefined;
  }

  return (code) => {
    const refusal = findRefusal(code);
    if (refusal) showToast(refusal, 'error');
    return refusal === undefined;
  };
}

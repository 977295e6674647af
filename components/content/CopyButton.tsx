import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/src/stores/toastStore';

/** Sits at the right end of a `CodeActionBar`. */
export function CopyButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();

  function copyCode(): void {
    setStringAsync(code).then(
      () => showToast(t('content.code.copied'), 'success'),
      () => showToast(t('content.code.copyFailed'), 'error'),
    );
  }

  return (
    <TextButton
      icon={Copy}
      label={t('content.code.copy')}
      color="textMuted"
      className="ml-auto"
      onPress={copyCode}
    />
  );
}

import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { logError } from '@/src/logging/logError';
import { showToast } from '@/src/stores/toastStore';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

/** Sits at the right end of a `CodeActionBar`. A narrow bar has room for only its icon. */
export function CopyButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const isCompactWidth = useIsCompactWidth();

  function copyCode(): void {
    setStringAsync(code).then(
      () => showToast(t('content.code.copied'), 'success'),
      (error: unknown) => {
        logError('Cannot write to the clipboard', error);
        showToast(t('content.code.copyFailed'), 'error');
      },
    );
  }

  if (isCompactWidth) {
    return (
      <IconButton
        variant="plain"
        icon={Copy}
        label={t('content.code.copy')}
        className="-mr-3 ml-auto"
        onPress={copyCode}
      />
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

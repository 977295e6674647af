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

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch((error: unknown) => {
      logError('Cannot write to the clipboard', error);
      return false;
    });
    if (isCopied) showToast(t('content.code.copied'), 'success');
    else showToast(t('content.code.copyFailed'), 'error');
  }

  if (isCompactWidth) {
    return (
      <IconButton
        variant="plain"
        icon={Copy}
        label={t('content.code.copy')}
        className="-mr-3 ml-auto"
        onPress={() => void copyCode()}
      />
    );
  }
  return (
    <TextButton
      icon={Copy}
      label={t('content.code.copy')}
      color="textMuted"
      className="ml-auto"
      onPress={() => void copyCode()}
    />
  );
}

import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { copyCode } from './copyCode';

/** The last action of a `CodeActionBar`. At a compact width it shows only its icon. */
export function CopyButton({ code }: { code: string }): ReactNode {
  const isCompactWidth = useIsCompactWidth();
  return (
    // The icon's touch target has its own padding, so it offsets the bar's gap and padding.
    <View className={isCompactWidth ? '-ml-2 -mr-3 grow' : 'grow'}>
      <TextButton
        icon={Copy}
        label={t('content.code.copy')}
        color="textMuted"
        isLabelHidden={isCompactWidth}
        className="mx-0 self-end"
        onPress={() => void copyCode(code)}
      />
    </View>
  );
}

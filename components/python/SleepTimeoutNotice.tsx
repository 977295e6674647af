import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';

interface SleepTimeoutNoticeProps {
  /** True when the run that timed out already had EXTENDED_TIME_LIMIT_MS. */
  isExtended: boolean;
  onExtend: () => void;
}

/** Explains a timeout with `wasMostlyAsleep`. */
export function SleepTimeoutNotice({ isExtended, onExtend }: SleepTimeoutNoticeProps): ReactNode {
  return (
    <Callout
      title={t('run.asleep.title')}
      icon={Moon}
      tone="info"
      action={
        !isExtended && (
          <TextButton icon={Timer} color="info" label={t('run.asleep.extend')} onPress={onExtend} />
        )
      }
    >
      <InlineMarkdown
        variant="bodySmall"
        source={t(isExtended ? 'run.asleep.extendedMessage' : 'run.asleep.message')}
      />
    </Callout>
  );
}

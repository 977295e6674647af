import Play from 'lucide-react-native/icons/play';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import type { PlaygroundParams } from '@/src/navigation/routes';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { CodeActionBar } from './CodeActionBar';
import { CopyButton } from './CopyButton';

interface ProgramActionsProps extends PlaygroundParams {
  isRunDisabled?: boolean;
}

/** The action bar of a complete, runnable program. */
export function ProgramActions({
  name,
  code,
  stdin,
  isRunDisabled,
}: ProgramActionsProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <CodeActionBar>
      <TextButton
        icon={Play}
        label={t('content.code.tryInPlayground')}
        className="shrink"
        disabled={isRunDisabled}
        onPress={() => navigation.navigate('Playground', { name, code, stdin })}
      />
      <TextButton
        icon={StepForward}
        label={t('content.code.step')}
        aria-label={t('content.code.stepThrough')}
        disabled={isRunDisabled}
        onPress={() => navigation.navigate('Trace', { code, stdin })}
      />
      <CopyButton code={code} />
    </CodeActionBar>
  );
}

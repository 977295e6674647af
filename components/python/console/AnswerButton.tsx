import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';

/** Reopens a console that was closed during its run. */
export function AnswerButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button size="small" icon={Keyboard} label={t('run.console.open')} onPress={onPress} />;
}

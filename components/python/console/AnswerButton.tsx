import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

/** Reopens a console that was closed during its run. */
export function AnswerButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <Button size="small" icon={Keyboard} label={t('run.console.open')} onPress={onPress} />;
}

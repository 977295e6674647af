import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';

export function StopButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Button
      variant="danger"
      size="small"
      icon={Square}
      isIconFilled
      label={t('run.stop')}
      onPress={onPress}
    />
  );
}

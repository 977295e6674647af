import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function StopButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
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

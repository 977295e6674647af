import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

interface HeaderButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** An action of a `TabHeader`. At a compact width it shows only `icon`. */
export function HeaderButton(props: HeaderButtonProps): ReactNode {
  const isCompact = useIsCompactWidth();
  return isCompact ? (
    <IconButton {...props} />
  ) : (
    <Button variant="outline" size="small" {...props} />
  );
}

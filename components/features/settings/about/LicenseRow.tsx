import { useState, type ReactNode } from 'react';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { LicenseNotice } from '@/src/content/licenses';
import { mergeClasses } from '@/src/theme/mergeClasses';

interface LicenseRowProps {
  notice: LicenseNotice;
  onSelect: (notice: LicenseNotice) => void;
}

/** Three views, because a `LinkRow` has ten and this list is long. */
export function LicenseRow({ notice, onSelect }: LicenseRowProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={`${notice.name}, ${notice.license}`}
      className={mergeClasses('mx-1 border-b border-border py-3.5', isPressed && 'opacity-60')}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => onSelect(notice)}
    >
      <Text variant="label" color="primary">
        {notice.name}
      </Text>
      <Text variant="caption">{notice.license}</Text>
    </Pressable>
  );
}

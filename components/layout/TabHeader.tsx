import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { Column } from './Column';

interface TabHeaderProps {
  title: string;
  /** The line above the title. */
  caption: ReactNode;
  /** The screen's own actions, shown before Settings. */
  children?: ReactNode;
}

export function TabHeader({ title, caption, children }: TabHeaderProps): ReactNode {
  const navigation = useRootNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <Column className="flex-row items-center gap-2 py-2">
      <View className="flex-1">
        {typeof caption === 'string' ? (
          <Text variant="caption" isScaleLimited>
            {caption}
          </Text>
        ) : (
          caption
        )}
        <Text
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          font="extrabold"
          isScaleLimited
        >
          {title}
        </Text>
      </View>
      {children}
      <IconButton
        icon={Settings}
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Column>
  );
}

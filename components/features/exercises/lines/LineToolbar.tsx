import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { formatLineName } from './LineText';
import type { LineOrderingState } from './useLineOrdering';

const ACTION_ICONS = {
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  outdent: ArrowLeftToLine,
  indent: ArrowRightToLine,
  remove: X,
};

interface LineToolbarProps {
  ordering: LineOrderingState;
  index: number;
}

/** The actions of the line at `index`. It is fixed above the footer, so it does not move with the line. */
export function LineToolbar({ ordering, index }: LineToolbarProps): ReactNode {
  const label = t('exercises.lines.ordered', {
    lineNumber: index + 1,
    name: formatLineName(ordering.lines[index] ?? ''),
  });
  useAnnouncement(label);
  return (
    <View role="toolbar" aria-label={label} className="border-t border-border bg-surface-muted">
      <Column className="flex-row">
        {ordering.listActions(index).map(({ name, isEnabled, onPress }) => (
          <PressableScale
            key={name}
            aria-label={t(`exercises.lines.actions.${name}`)}
            isRepeatable={name !== 'remove'}
            disabled={!isEnabled}
            className="grow"
            onPress={onPress}
          >
            <View
              className={mergeClasses(
                'min-h-[52px] min-w-11 items-center justify-center gap-0.5',
                !isEnabled && 'opacity-40',
              )}
            >
              <Icon icon={ACTION_ICONS[name]} />
              <Text variant="badge" font="medium" isScaleLimited>
                {t(`exercises.lines.shortActions.${name}`)}
              </Text>
            </View>
          </PressableScale>
        ))}
      </Column>
    </View>
  );
}

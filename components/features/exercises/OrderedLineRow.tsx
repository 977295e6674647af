import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { TextButton } from '@/components/ui/TextButton';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { formatLineName, getIndentLevel, LineText } from './LineText';

const INDENT_LEVEL_WIDTH = 18;

interface OrderedLineRowProps {
  line: string;
  index: number;
  lineCount: number;
  isSelected: boolean;
  hasError: boolean;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function OrderedLineRow({
  line,
  index,
  lineCount,
  isSelected,
  hasError,
  onToggle,
  onMove,
  onRemove,
}: OrderedLineRowProps): ReactNode {
  const { t } = useTranslation();
  const lineNumber = index + 1;
  return (
    <View
      className={mergeClasses(
        'rounded-tile border',
        hasError ? 'border-danger bg-danger-soft' : 'border-border bg-surface',
        isSelected && 'border-primary',
      )}
      style={{ marginLeft: getIndentLevel(line) * INDENT_LEVEL_WIDTH }}
    >
      <View className="flex-row items-center">
        <PressableScale
          aria-label={t('exercises.lines.ordered', { lineNumber, name: formatLineName(t, line) })}
          aria-expanded={isSelected}
          className="-mr-2.5 min-h-11 flex-1 justify-center py-1.5 pl-2.5"
          pressedScale={0.98}
          onPress={onToggle}
        >
          <LineText line={line} />
        </PressableScale>
        <IconButton
          variant="plain"
          icon={X}
          label={t('exercises.lines.remove', { lineNumber })}
          onPress={onRemove}
        />
      </View>
      {isSelected && (
        <View className="flex-row flex-wrap gap-x-5 border-t border-border px-3">
          <TextButton
            isRepeatable
            icon={ArrowUp}
            label={t('exercises.lines.moveUp')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <TextButton
            isRepeatable
            icon={ArrowDown}
            label={t('exercises.lines.moveDown')}
            disabled={lineNumber === lineCount}
            onPress={() => onMove(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

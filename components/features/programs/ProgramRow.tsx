import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { ProgramSummary } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import { useIsLargeText } from '@/src/theme/useIsLargeText';
import { formatRelativeDate } from '@/src/time/formatRelativeDate';
import type { LocalDate } from '@/src/time/localDate';

import { ProgramThumbnail } from './ProgramThumbnail';

interface ProgramRowProps {
  program: ProgramSummary;
  isOpen: boolean;
  today: LocalDate;
  onOpen: (programId: string) => void;
  onOpenMenu: (program: ProgramSummary) => void;
}

/** Memoised, because the screen renders on every keystroke of a search. */
export const ProgramRow = memo(function ProgramRow({
  program,
  isOpen,
  today,
  onOpen,
  onOpenMenu,
}: ProgramRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { id, name, updatedAt, lineCount, fileCount } = program;
  const details = [
    isOpen ? t('programs.openNow') : formatRelativeDate(updatedAt, today),
    t('programs.lineCount', { count: lineCount }),
    ...(fileCount > 0 ? [t('programs.fileCount', { count: fileCount })] : []),
  ];
  return (
    <Card className="flex-row items-center py-0 pl-0 pr-1.5">
      <PressableScale
        aria-label={[name, ...details].join(', ')}
        className="flex-1 py-3 pl-3"
        pressedScale={0.98}
        onPress={() => onOpen(id)}
      >
        <View className="flex-row items-center">
          {!isLargeText && <ProgramThumbnail program={program} />}
          <View className="flex-1 pl-3">
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption">
              {details.map((detail) => detail.replaceAll(' ', '\u00A0')).join(' · ')}
            </Text>
          </View>
        </View>
      </PressableScale>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('programs.menu.label', { name })}
        onPress={() => onOpenMenu(program)}
      />
    </Card>
  );
});

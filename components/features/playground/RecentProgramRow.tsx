import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeSpans, CodeText } from '@/components/code/CodeText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { highlightPython } from '@/src/content/highlightPython';
import type { SavedProgram } from '@/src/editor/programs';
import { truncateText } from '@/src/python/limits';
import { useDeleteProgram } from '@/src/queries/programs';
import { formatDateTime } from '@/src/time/formatDate';

const PREVIEW_LINE_COUNT = 2;
const MAX_PREVIEW_LINE_LENGTH = 80;

interface RecentProgramRowProps {
  program: SavedProgram;
  onPress: () => void;
}

/** Confirms a deletion in the row itself, because the sheet around it is already a modal. */
export function RecentProgramRow({ program, onPress }: RecentProgramRowProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: deleteProgram } = useDeleteProgram();
  const [isConfirming, setIsConfirming] = useState(false);
  const lines = program.code.trim().split('\n');
  const previewLines = lines
    .filter((line) => line.trim())
    .slice(0, PREVIEW_LINE_COUNT)
    .map((line) => truncateText(line, MAX_PREVIEW_LINE_LENGTH));
  const [title = ''] = previewLines;
  const detail = t('playground.examples.draftDetail', {
    count: lines.length,
    date: formatDateTime(program.updatedAt),
  });

  return (
    <View className="rounded-panel border border-border bg-surface">
      <View className="flex-row items-center pr-1.5">
        <PressableScale
          aria-label={`${title}, ${detail}`}
          className="flex-1 py-3 pl-4"
          pressedScale={0.98}
          onPress={onPress}
        >
          {highlightPython(previewLines.join('\n')).map((spans, index) => (
            <CodeText key={index} numberOfLines={1}>
              <CodeSpans spans={spans} />
            </CodeText>
          ))}
          <Text variant="caption" className="mt-1">
            {detail}
          </Text>
        </PressableScale>
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('playground.examples.deleteDraft', { title })}
          aria-expanded={isConfirming}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <View className="gap-2 border-t border-border px-4 py-3">
          <Text variant="labelSmall">{t('playground.examples.deletePrompt')}</Text>
          <View className="flex-row gap-2">
            <Button
              variant="outline"
              size="small"
              label={t('common.cancel')}
              className="flex-1"
              onPress={() => setIsConfirming(false)}
            />
            <Button
              variant="danger"
              size="small"
              label={t('playground.examples.delete')}
              className="flex-1"
              onPress={() => deleteProgram(program.id)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CodePanel } from '@/components/code/CodePanel';
import { CodeScrollView } from '@/components/code/CodeScrollView';
import { OutputText } from '@/components/code/OutputText';
import { Button } from '@/components/ui/Button';
import { SheetScrollView } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import { previewFileText, type ProgramFile } from '@/src/python/files';
import { groupOutputIntoBlocks } from '@/src/python/outputBlocks';
import { TRUNCATION_CHUNK } from '@/src/python/runRecorder';

const FileContent = memo(function FileContent({ file }: { file: ProgramFile }): ReactNode {
  const preview = previewFileText(file);
  if (!preview?.text) {
    return (
      <Text variant="bodySmall" color="textMuted" className="px-3.5 pb-3.5">
        {t(preview ? 'playground.files.emptyFile' : 'playground.files.binaryFile')}
      </Text>
    );
  }
  const blocks = groupOutputIntoBlocks([
    { stream: 'stdout', text: preview.text },
    ...(preview.isTruncated ? [TRUNCATION_CHUNK] : []),
  ]);
  return (
    <CodeScrollView>
      <View className="items-start">
        {blocks.map((chunks, index) => (
          <OutputText key={index} chunks={chunks} />
        ))}
      </View>
    </CodeScrollView>
  );
});

interface FileViewProps {
  file: ProgramFile;
  canDelete: boolean;
  onDelete: () => void;
  onBack: () => void;
}

/** Confirms a deletion in place, because the sheet around it is already a modal. */
export function FileView({ file, canDelete, onDelete, onBack }: FileViewProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(isConfirming ? t('playground.files.deletePrompt') : undefined);
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-3 px-5">
        <TextButton icon={ChevronLeft} label={t('playground.files.allFiles')} onPress={onBack} />
        {canDelete && !isConfirming && (
          <TextButton
            icon={Trash}
            color="danger"
            label={t('playground.files.delete')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      <SheetScrollView>
        <CodePanel className="gap-2 pt-3.5">
          <Text role="heading" variant="labelSmall" className="px-3.5">
            {file.path}
          </Text>
          <FileContent file={file} />
        </CodePanel>
      </SheetScrollView>
      {isConfirming && (
        <View className="gap-2 border-t border-border px-5 pb-4 pt-3">
          <Text variant="labelSmall">{t('playground.files.deletePrompt')}</Text>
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
              label={t('playground.files.confirmDelete')}
              className="flex-1"
              onPress={onDelete}
            />
          </View>
        </View>
      )}
    </>
  );
}

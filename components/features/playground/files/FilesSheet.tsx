import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactNode } from 'react';

import { QuerySheet } from '@/components/layout/QuerySheet';
import { SheetList } from '@/components/layout/SheetList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/ListRow';
import { SheetScrollView } from '@/components/ui/Sheet';
import { t } from '@/src/i18n/i18n';
import { countFileBytes, isDirectory, type ProgramFile } from '@/src/python/files';
import { useDeleteProgramFile, useProgramFiles } from '@/src/queries/programFiles';

import { FileView } from './FileView';
import { formatFileLimits, formatFileSize } from './formatters';

interface FileListProps {
  files: ProgramFile[];
  isExample: boolean;
  onSelect: (path: string) => void;
}

function FileList({ files, isExample, onSelect }: FileListProps): ReactNode {
  if (files.length === 0) {
    return (
      <SheetScrollView>
        <EmptyState
          pose="empty"
          title={t('playground.files.emptyTitle')}
          message={t('playground.files.emptyMessage')}
        />
      </SheetScrollView>
    );
  }

  const byteCount = files.reduce((sum, file) => sum + countFileBytes(file), 0);
  const usage = { ...formatFileLimits(), size: formatFileSize(byteCount) };
  return (
    <SheetList
      items={files}
      note={isExample ? t('playground.files.exampleNote') : t('playground.files.usage', usage)}
      renderRow={(file) => (
        <LinkRow
          leading={<IconTile icon={isDirectory(file) ? Folder : FileText} tone="info" />}
          title={file.path}
          detail={
            isDirectory(file)
              ? t('playground.files.emptyDirectory')
              : formatFileSize(countFileBytes(file))
          }
          onPress={() => onSelect(file.path)}
        />
      )}
    />
  );
}

interface FilesSheetProps {
  programId: string;
  /** Shown in place of the stored files. */
  exampleFiles: ProgramFile[] | undefined;
  /** Disables deletion, because the end of the run would store the file again. */
  isRunning: boolean;
  onDismiss: () => void;
}

export function FilesSheet({
  programId,
  exampleFiles,
  isRunning,
  onDismiss,
}: FilesSheetProps): ReactNode {
  const query = useProgramFiles(programId);
  const { mutate: deleteFile } = useDeleteProgramFile();
  const [selectedPath, setSelectedPath] = useState<string>();
  const isExample = exampleFiles !== undefined;

  function renderContent(files: ProgramFile[]): ReactNode {
    const file = files.find(({ path }) => path === selectedPath);
    return file ? (
      <FileView
        file={file}
        canDelete={!isExample && !isRunning}
        onDelete={() => deleteFile({ programId, path: file.path })}
        onBack={() => setSelectedPath(undefined)}
      />
    ) : (
      <FileList files={files} isExample={isExample} onSelect={setSelectedPath} />
    );
  }

  return (
    <QuerySheet title={t('playground.files.title')} query={query} onDismiss={onDismiss}>
      {(storedFiles) => renderContent(exampleFiles ?? storedFiles)}
    </QuerySheet>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CodeListing } from '@/components/code/CodeListing';
import { CodePanel } from '@/components/code/CodePanel';
import { QuerySheet } from '@/components/layout/QuerySheet';
import { SheetList } from '@/components/layout/SheetList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/ListRow';
import { SheetScrollView } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import {
  findFirstChangedLineNumber,
  MAX_VERSION_COUNTS,
  type Version,
} from '@/src/editor/versions';
import { t } from '@/src/i18n/i18n';
import { MAX_CODE_LENGTH, truncateText } from '@/src/python/limits';
import { useVersions } from '@/src/queries/programs';
import { useToday } from '@/src/services/useToday';
import { formatRelativeDateTime } from '@/src/time/formatRelativeDate';

const KIND_TILES = {
  edit: { icon: Scissors, tone: 'streak' },
  run: { icon: Play, tone: 'primary' },
} as const;

interface VersionListProps {
  versions: Version[];
  onSelect: (version: Version) => void;
}

function VersionList({ versions, onSelect }: VersionListProps): ReactNode {
  const today = useToday();
  if (versions.length === 0) {
    return (
      <SheetScrollView>
        <EmptyState
          pose="empty"
          title={t('programs.versions.emptyTitle')}
          message={t('programs.versions.emptyMessage')}
        />
      </SheetScrollView>
    );
  }
  return (
    <SheetList
      items={versions}
      note={t('programs.versions.limits', MAX_VERSION_COUNTS)}
      renderRow={(version) => (
        <LinkRow
          leading={<IconTile {...KIND_TILES[version.kind]} />}
          title={t(`programs.versions.kinds.${version.kind}`)}
          detail={[
            formatRelativeDateTime(version.createdAt, today),
            t('programs.lineCount', { count: version.code.trimEnd().split('\n').length }),
          ].join(' · ')}
          onPress={() => onSelect(version)}
        />
      )}
    />
  );
}

interface VersionPreviewProps {
  version: Version;
  currentCode: string;
  onRestore: () => void;
  onBack: () => void;
}

function VersionPreview({
  version,
  currentCode,
  onRestore,
  onBack,
}: VersionPreviewProps): ReactNode {
  const today = useToday();
  const visibleCode = truncateText(version.code, MAX_CODE_LENGTH);
  const isCurrent = version.code === currentCode;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5">
        <TextButton
          icon={ChevronLeft}
          label={t('programs.versions.allVersions')}
          onPress={onBack}
        />
        <Text variant="caption" isScaleLimited>
          {formatRelativeDateTime(version.createdAt, today)}
        </Text>
      </View>
      <SheetScrollView>
        <CodePanel className="pt-3.5">
          <CodeListing code={visibleCode} />
        </CodePanel>
        {visibleCode !== version.code && <Text variant="caption">{t('run.truncated')}</Text>}
      </SheetScrollView>
      {!isCurrent && (
        <Text variant="caption" isScaleLimited className="px-6 pt-2 text-center">
          {t('programs.versions.firstDifference', {
            lineNumber: findFirstChangedLineNumber(version.code, currentCode),
          })}
        </Text>
      )}
      <Button
        label={t(isCurrent ? 'programs.versions.isCurrent' : 'programs.versions.restore')}
        className="mx-5 mb-4 mt-2"
        disabled={isCurrent}
        onPress={onRestore}
      />
    </>
  );
}

interface VersionsSheetProps {
  documentKey: string;
  currentCode: string;
  onRestore: (code: string) => void;
  onDismiss: () => void;
}

export function VersionsSheet({
  documentKey,
  currentCode,
  onRestore,
  onDismiss,
}: VersionsSheetProps): ReactNode {
  const query = useVersions(documentKey);
  const [selectedVersion, setSelectedVersion] = useState<Version>();
  return (
    <QuerySheet title={t('programs.versions.title')} query={query} onDismiss={onDismiss}>
      {(versions) =>
        selectedVersion ? (
          <VersionPreview
            version={selectedVersion}
            currentCode={currentCode}
            onRestore={() => onRestore(selectedVersion.code)}
            onBack={() => setSelectedVersion(undefined)}
          />
        ) : (
          <VersionList versions={versions} onSelect={setSelectedVersion} />
        )
      }
    </QuerySheet>
  );
}

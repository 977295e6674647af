import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeListing, type LineMark } from '@/components/code/CodeListing';
import { CodePanel } from '@/components/code/CodePanel';
import { CopyButton } from '@/components/code/CopyButton';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';

import { listAddedLineNumbers } from './addedLines';

interface ProjectCodeProps {
  code: string;
  /** When given, the lines that `code` adds to it are marked. */
  baseCode?: string;
}

/** A whole program. Its action bar is at the top, because the listing is several screens long. */
export function ProjectCode({ code, baseCode }: ProjectCodeProps): ReactNode {
  const { t } = useTranslation();
  const marks = useMemo(() => {
    if (baseCode === undefined) return undefined;
    const mark: LineMark = { tone: 'primary', symbol: '+', label: t('projects.solution.added') };
    return new Map(listAddedLineNumbers(baseCode, code).map((lineNumber) => [lineNumber, mark]));
  }, [baseCode, code, t]);

  return (
    <CodePanel>
      <View className="mb-3 flex-row flex-wrap items-center gap-x-2.5 border-b border-border bg-surface px-3.5">
        {marks ? (
          <Badge
            icon={Plus}
            tone="primary"
            label={t('projects.solution.addedLineCount', { count: marks.size })}
          />
        ) : (
          <Text variant="caption">
            {t('projects.lineCount', { count: code.split('\n').length })}
          </Text>
        )}
        <CopyButton code={code} />
      </View>
      <CodeListing code={code} marks={marks} />
    </CodePanel>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeRow } from '@/components/code/cheatSheet/describeRow';
import { GlossaryCard } from '@/components/glossary/GlossaryCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinSpans } from '@/src/content/joinSpans';
import { createPreview } from '@/src/search/createPreview';
import { cropToFirstMatch } from '@/src/search/excerpts';
import type { SearchResult } from '@/src/search/searchContent';
import type { SearchSource } from '@/src/search/sources';
import { useCatalog } from '@/src/services/useCatalog';
import type { ColorToken } from '@/src/theme/colors';

import { MarkedText, MatchedAlias } from './MarkedText';
import { RowExcerpt } from './RowExcerpt';
import { useOpenResult } from './useOpenResult';

const KIND_COLORS: Record<SearchSource['kind'], ColorToken> = {
  glossary: 'info',
  lesson: 'primary',
  module: 'primary',
  sheet: 'info',
  row: 'info',
  guide: 'primary',
  challenge: 'streak',
  project: 'accent',
  example: 'streak',
};

export function ResultCard({ result }: { result: SearchResult }): ReactNode {
  const openResult = useOpenResult();
  const catalog = useCatalog();
  const { source } = result;
  const { label, title, passage, anchor, alias } = createPreview(result, catalog);
  const isShortText = source.kind === 'glossary' || source.kind === 'row';
  const excerpt = isShortText ? passage : cropToFirstMatch(passage);

  const summary = (
    <>
      <Text variant="badge" color={KIND_COLORS[source.kind]}>
        {label}
      </Text>
      {source.kind === 'row' ? (
        <RowExcerpt row={source.item} />
      ) : (
        <MarkedText variant="label" spans={title} />
      )}
      <MarkedText variant="bodySmall" spans={excerpt} />
      {alias !== undefined && <MatchedAlias alias={alias} />}
    </>
  );

  if (source.kind === 'glossary') return <GlossaryCard entry={source.item}>{summary}</GlossaryCard>;
  return (
    <PressableScale
      aria-label={
        source.kind === 'row'
          ? `${describeRow(source.item)} ${label}`
          : `${joinSpans(title)}, ${label}. ${joinSpans(excerpt)}`
      }
      pressedScale={0.98}
      onPress={() => openResult(source, anchor)}
    >
      <Card className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">{summary}</View>
        <Icon icon={ChevronRight} color="textMuted" />
      </Card>
    </PressableScale>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlossaryCard } from '@/components/glossary/GlossaryCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import type { SearchSource } from '@/src/search/documents';
import { cropToFirstMatch, joinSpans } from '@/src/search/excerpts';
import { createPreview, type SearchResult } from '@/src/search/searchContent';
import { useCatalog } from '@/src/services/useCatalog';
import type { ColorToken } from '@/src/theme/colors';

import { MarkedText, MatchedAlias } from './MarkedText';

const KIND_COLORS: Record<SearchSource['kind'], ColorToken> = {
  glossary: 'info',
  lesson: 'primary',
  project: 'accent',
  example: 'streak',
};

export const ResultCard = memo(function ResultCard({
  result,
}: {
  result: SearchResult;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const { kind, item } = result.source;
  const { title, passage, anchor, alias } = createPreview(result);
  const excerpt = kind === 'glossary' ? passage : cropToFirstMatch(passage);
  const kindLabel =
    kind === 'lesson'
      ? t('search.kind.lesson', { module: catalog.getModule(item.moduleId).title })
      : t(`search.kind.${kind}`);

  function openResult(): void {
    if (kind === 'lesson') {
      navigation.navigate('Lesson', { lessonId: item.id, ...anchor, isLookup: true });
    }
    if (kind === 'project') navigation.navigate('ProjectDetail', { projectId: item.id, ...anchor });
    if (kind === 'example')
      navigation.navigate('Playground', { name: item.title, code: item.code, stdin: item.stdin });
  }

  const summary = (
    <>
      <Text variant="badge" color={KIND_COLORS[kind]}>
        {kindLabel}
      </Text>
      <MarkedText variant="label" spans={title} />
      <MarkedText variant="bodySmall" spans={excerpt} />
      {alias !== undefined && <MatchedAlias alias={alias} />}
    </>
  );

  if (kind === 'glossary') return <GlossaryCard entry={item}>{summary}</GlossaryCard>;
  return (
    <PressableScale
      aria-label={`${result.title}, ${kindLabel}. ${joinSpans(excerpt)}`}
      pressedScale={0.98}
      onPress={openResult}
    >
      <Card className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">{summary}</View>
        <Icon icon={ChevronRight} color="textMuted" />
      </Card>
    </PressableScale>
  );
});

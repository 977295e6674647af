import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CoverBanner } from '@/components/course/Cover';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { useScrollContentStyle } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { CheatSheetParams, RootScreenProps } from '@/src/navigation/routes';
import { useCatalog } from '@/src/services/useCatalog';

import { SheetSection, TRAPS_ID } from './SheetSection';
import { useCheatSheetScroll } from './useCheatSheetScroll';

function CheatSheetPage({ moduleId, rowId, trapSectionId }: CheatSheetParams): ReactNode {
  const catalog = useCatalog();
  const module = catalog.getModule(moduleId);
  const { sections } = catalog.getCheatSheet(moduleId);
  const linkedSection = sections.find(({ rows }) => rows.some(({ id }) => id === rowId));
  const [sectionId, setSectionId] = useState(trapSectionId ?? linkedSection?.id);
  const [revealedRowId, setRevealedRowId] = useState(trapSectionId ? TRAPS_ID : rowId);
  const contentStyle = useScrollContentStyle();
  const {
    scrollViewRef,
    sectionRef,
    revealedRowRef,
    visibleHeight,
    handleLayout,
    handleScroll,
    scrollToSectionStart,
  } = useCheatSheetScroll(revealedRowId);
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0];
  if (!section) throw new Error(`Cheat sheet "${moduleId}" has no sections`);
  const nextSection = sections[sections.indexOf(section) + 1];
  const rowCount = sections.flatMap(({ rows }) => rows).length;

  function selectSection(id: string): void {
    setSectionId(id);
    setRevealedRowId(undefined);
    scrollToSectionStart();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={16}
      onLayout={(event) => handleLayout('viewport', event)}
      onScroll={handleScroll}
    >
      <Column className="py-1" onLayout={(event) => handleLayout('cover', event)}>
        <CoverBanner
          module={module}
          overline={t('reference.sheet.overline')}
          title={module.title}
          titleRole="heading"
          className="rounded-card"
        >
          <Text variant="caption" color="onHero">
            {t('reference.sheet.detail', { order: module.order, count: rowCount })}
          </Text>
        </CoverBanner>
      </Column>
      <View className="bg-background" onLayout={(event) => handleLayout('chips', event)}>
        <ChipRow
          isSticky
          label={t('reference.sheet.sections')}
          chips={sections.map(({ id, title }) => ({ value: id, label: title }))}
          value={section.id}
          onChange={selectSection}
        />
      </View>
      {/* Without minHeight, a short section would clamp the offset and move the chips. */}
      <View ref={sectionRef} style={[contentStyle, { minHeight: visibleHeight }]}>
        <SheetSection
          section={section}
          programName={t('reference.sheet.programName', { title: module.title })}
          markedRowId={rowId}
          areTrapsMarked={section.id === trapSectionId}
          revealedRowId={revealedRowId}
          revealedRowRef={revealedRowRef}
          onReveal={setRevealedRowId}
        />
        {nextSection && (
          <Button
            label={t('reference.sheet.nextSection', { title: nextSection.title })}
            variant="outline"
            trailingIcon={ArrowRight}
            onPress={() => selectSection(nextSection.id)}
          />
        )}
      </View>
    </ScrollView>
  );
}

export function CheatSheetScreen({ route: { params } }: RootScreenProps<'CheatSheet'>): ReactNode {
  return (
    <Screen>
      <StackHeader title={t('reference.title')}>
        <SearchButton />
      </StackHeader>
      <CheatSheetPage
        key={`${params.moduleId} ${params.rowId} ${params.trapSectionId}`}
        {...params}
      />
    </Screen>
  );
}

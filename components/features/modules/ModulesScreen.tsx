import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { useRowLimit } from '@/components/layout/useRowLimit';
import { useScrollContainer } from '@/components/layout/useScrollContainer';
import { ScrollIntoViewContext } from '@/components/layout/useScrollIntoView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { countCompletedLessons } from '@/src/domain/progress';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

import { ModuleCard } from './ModuleCard';

const MIN_ROW_HEIGHT = 100;
/** Leaves part of the preceding module in the viewport, which shows that the list scrolls up. */
const INITIAL_TOP_MARGIN = 44;

/** Opens with the module of the route, or else the learner's current one, expanded and scrolled into view. */
export function ModulesScreen({ route }: RootScreenProps<'Modules'>): ReactNode {
  const { modules, getModuleLessons } = useCatalog();
  const progress = useCourseProgress();
  const { nextLesson } = useLearnerLevel();
  const linkedModuleId = route.params?.moduleId;
  const [initialModuleId] = useState(linkedModuleId ?? nextLesson?.moduleId);
  const { scrollViewRef, contentRef, handleViewportLayout, handleScroll, scrollIntoView } =
    useScrollContainer();
  const scrollTargetIdRef = useRef(initialModuleId);
  const initialOffsetRef = useRef(0);
  const currentIndex = modules.findIndex(({ id }) => id === initialModuleId);
  const { maxRowCount, showAllRows } = useRowLimit(MIN_ROW_HEIGHT, Math.max(0, currentIndex));

  function handleModuleLayout(moduleId: string, top: number): void {
    if (moduleId !== scrollTargetIdRef.current) return;
    scrollTargetIdRef.current = undefined;
    const y = Math.max(0, top - INITIAL_TOP_MARGIN);
    initialOffsetRef.current = y;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Screen>
      <StackHeader title={t('learn.modules.title')}>
        <SearchButton />
      </StackHeader>
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onLayout={handleViewportLayout}
        onScroll={(event) => {
          handleScroll(event);
          if (Math.abs(event.nativeEvent.contentOffset.y - initialOffsetRef.current) > 1)
            showAllRows();
        }}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          <View ref={contentRef} className="gap-3">
            {modules.slice(0, maxRowCount).map((module, index) => (
              <View
                key={module.id}
                className="gap-3"
                onLayout={(event) => handleModuleLayout(module.id, event.nativeEvent.layout.y)}
              >
                {module.level !== modules[index - 1]?.level && (
                  <SectionLabel label={t(`common.difficulty.${module.level}`)} />
                )}
                <ModuleCard
                  module={module}
                  completedCount={countCompletedLessons(getModuleLessons(module.id), progress)}
                  isInitiallyExpanded={module.id === initialModuleId}
                  isMarked={module.id === linkedModuleId}
                />
              </View>
            ))}
          </View>
        </ScrollIntoViewContext>
      </ScreenScrollView>
    </Screen>
  );
}

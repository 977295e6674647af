import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { useRowLimit } from '@/components/layout/useRowLimit';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

import { ModuleCard } from './ModuleCard';

const MIN_ROW_HEIGHT = 100;

/** Opens with the module of the route, or else the learner's current one, expanded and scrolled into view. */
export function ModulesScreen({ route }: RootScreenProps<'Modules'>): ReactNode {
  const { t } = useTranslation();
  const { modules } = useCatalog();
  const { nextLesson } = useLearnerLevel();
  const linkedModuleId = route.params?.moduleId;
  const initialModuleId = linkedModuleId ?? nextLesson?.moduleId;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollTargetIdRef = useRef(initialModuleId);
  const initialOffsetRef = useRef(0);
  const currentIndex = modules.findIndex(({ id }) => id === initialModuleId);
  const { maxRowCount, showAllRows } = useRowLimit(MIN_ROW_HEIGHT, Math.max(0, currentIndex));

  function handleModuleLayout(moduleId: string, y: number): void {
    if (moduleId !== scrollTargetIdRef.current) return;
    scrollTargetIdRef.current = undefined;
    initialOffsetRef.current = y;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function handleScroll(y: number): void {
    if (Math.abs(y - initialOffsetRef.current) > 1) showAllRows();
  }

  return (
    <Screen>
      <StackHeader title={t('learn.modules.title')}>
        <SearchButton />
      </StackHeader>
      <ScreenScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
      >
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
              isInitiallyExpanded={module.id === initialModuleId}
              isMarked={module.id === linkedModuleId}
            />
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

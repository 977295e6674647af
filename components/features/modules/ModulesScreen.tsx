import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCatalog } from '@/src/services/useCatalog';

import { ModuleCard } from './ModuleCard';

/** Opens with the learner's current module expanded and scrolled into view. */
export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { modules } = useCatalog();
  const { nextLesson } = useLearnerLevel();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollTargetIdRef = useRef(nextLesson?.moduleId);

  function handleModuleLayout(moduleId: string, y: number): void {
    if (moduleId !== scrollTargetIdRef.current) return;
    scrollTargetIdRef.current = undefined;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Screen>
      <StackHeader title={t('learn.modules.title')}>
        <SearchButton />
      </StackHeader>
      <ScreenScrollView ref={scrollViewRef}>
        {modules.map((module, index) => (
          <View
            key={module.id}
            className="gap-3"
            onLayout={(event) => handleModuleLayout(module.id, event.nativeEvent.layout.y)}
          >
            {module.level !== modules[index - 1]?.level && (
              <SectionLabel label={t(`common.difficulty.${module.level}`)} />
            )}
            <ModuleCard module={module} />
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useScrollIntoView } from '@/components/layout/useScrollIntoView';
import { Card } from '@/components/ui/Card';
import { TargetOutline } from '@/components/ui/TargetOutline';
import type { Module } from '@/src/content/types';
import { useCatalog } from '@/src/services/useCatalog';

import { ModuleDetails } from './ModuleDetails';
import { ModuleHeader } from './ModuleHeader';

interface ModuleCardProps {
  module: Module;
  completedCount: number;
  isInitiallyExpanded: boolean;
  isMarked: boolean;
}

export function ModuleCard({
  module,
  completedCount,
  isInitiallyExpanded,
  isMarked,
}: ModuleCardProps): ReactNode {
  const lessonCount = useCatalog().getModuleLessons(module.id).length;
  const [isExpandedByTap, setIsExpandedByTap] = useState<boolean>();
  const isExpanded = isExpandedByTap ?? isInitiallyExpanded;
  const cardRef = useScrollIntoView(isExpandedByTap === true);

  return (
    <View ref={cardRef}>
      <Card className="px-0 py-0">
        <ModuleHeader
          module={module}
          lessonCount={lessonCount}
          completedCount={completedCount}
          isExpanded={isExpanded}
          onPress={() => setIsExpandedByTap(!isExpanded)}
        />
        {isExpanded && (
          <Animated.View entering={FadeIn.duration(200)}>
            <ModuleDetails module={module} />
          </Animated.View>
        )}
        {isMarked && <TargetOutline shape="card" />}
      </Card>
    </View>
  );
}

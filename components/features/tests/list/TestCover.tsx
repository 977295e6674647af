import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { CoverBanner } from '@/components/course/Cover';
import { Text } from '@/components/ui/Text';
import type { Test } from '@/src/content/types';
import { getModuleRange } from '@/src/domain/testStatus';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

interface TestCoverProps {
  test: Test;
  completedModuleCount: number;
}

/** The first module's motif, or a trophy for the whole course, on the difficulty's gradient. */
export function TestCover({ test, completedModuleCount }: TestCoverProps): ReactNode {
  const catalog = useCatalog();
  const [module] = test.moduleIds.map(catalog.getModule);
  if (!module) throw new Error(`Test "${test.id}" has no moduleIds`);
  const range = getModuleRange(catalog, test);
  const difficulty = t(`common.difficulty.${test.difficulty}`);
  const progressText =
    completedModuleCount === range.count
      ? t('tests.list.modulesDone', range)
      : t('tests.list.modulesRemaining', { ...range, completedModuleCount });
  return (
    // The radius is the card's, less its border.
    <CoverBanner
      module={{ ...module, level: test.difficulty }}
      icon={range.count === catalog.modules.length ? Trophy : undefined}
      overline={t('tests.list.overline', { order: test.order, difficulty })}
      title={test.title}
      titleRole="heading"
      className="rounded-t-[27px]"
    >
      <Text variant="caption" color="onHero">
        {completedModuleCount === 0 ? t('tests.offer.coverage', range) : progressText}
      </Text>
    </CoverBanner>
  );
}

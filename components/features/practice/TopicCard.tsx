import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CoverTile } from '@/components/course/Cover';
import { MasteryMeter } from '@/components/course/MasteryMeter';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useCourseMastery } from '@/src/queries/mastery';
import { useCatalog } from '@/src/services/useCatalog';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

interface CheckboxRowProps {
  state: boolean | 'mixed';
  className?: string;
  onChange: (isChecked: boolean) => void;
  children: ReactNode;
}

function CheckboxRow({ state, className, onChange, children }: CheckboxRowProps): ReactNode {
  return (
    <PressableScale
      role="checkbox"
      aria-checked={state}
      className={className}
      pressedScale={0.98}
      onPress={() => onChange(state !== true)}
    >
      <View className="min-h-12 flex-row items-center gap-3 py-2 pl-3.5">
        <View
          className={mergeClasses(
            'h-6 w-6 items-center justify-center rounded-lg border-2',
            state ? 'border-primary bg-primary' : 'border-text-muted bg-surface',
          )}
        >
          {state !== false && (
            <Icon
              icon={state === true ? Check : Minus}
              color="onPrimary"
              size={16}
              strokeWidth={3}
            />
          )}
        </View>
        {children}
      </View>
    </PressableScale>
  );
}

interface TopicCardProps {
  module: Module;
  chosenLessonIds: string[];
  onChange: (lessonIds: string[], isChosen: boolean) => void;
}

function LessonRows({ module, chosenLessonIds, onChange }: TopicCardProps): ReactNode {
  const lessons = useCatalog().getModuleLessons(module.id);
  const { getLessonMastery } = useCourseMastery();
  const isLargeText = useIsLargeText();
  return (
    <View className="border-t border-border py-1 pr-3.5">
      {lessons.map(({ id, title }) => (
        <CheckboxRow
          key={id}
          state={chosenLessonIds.includes(id)}
          onChange={(isChecked) => onChange([id], isChecked)}
        >
          <Text variant="labelSmall" font="medium" className="flex-1">
            {title}
          </Text>
          {!isLargeText && <MasteryMeter level={getLessonMastery(id).level} />}
        </CheckboxRow>
      ))}
    </View>
  );
}

/** A module's checkbox, which expands to those of its lessons. */
export function TopicCard(props: TopicCardProps): ReactNode {
  const { module, chosenLessonIds, onChange } = props;
  const catalog = useCatalog();
  const isCompact = useIsCompactWidth();
  const [isExpanded, setIsExpanded] = useState(false);
  const lessonIds = catalog.getModuleLessons(module.id).map(({ id }) => id);
  const total = lessonIds.length;
  const chosenCount = lessonIds.filter((id) => chosenLessonIds.includes(id)).length;
  const isPartial = chosenCount > 0 && chosenCount < total;
  return (
    <View className="rounded-panel border border-border bg-surface">
      <View className="flex-row items-center">
        <CheckboxRow
          className="flex-1"
          state={isPartial ? 'mixed' : chosenCount > 0}
          onChange={(isChecked) => onChange(lessonIds, isChecked)}
        >
          <View className="flex-1">
            <ListRow
              leading={!isCompact && <CoverTile module={module} size={44} />}
              title={module.title}
              detail={
                isPartial
                  ? t('practice.chooseTopics.chosenCount', { count: chosenCount, total })
                  : t('practice.chooseTopics.lessonCount', { count: total })
              }
            />
          </View>
        </CheckboxRow>
        <PressableScale
          aria-label={t('practice.chooseTopics.showLessons', { title: module.title })}
          aria-expanded={isExpanded}
          className="px-4 py-5"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </PressableScale>
      </View>
      {isExpanded && <LessonRows {...props} />}
    </View>
  );
}

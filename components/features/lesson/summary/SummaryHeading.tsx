import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import type { Module } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useIsShortWindow } from '@/src/theme/useIsShortWindow';

interface SummaryHeadingProps {
  module: Module;
  /** The number of incomplete lessons in `module`. */
  remainingCount: number;
  isOffer: boolean;
  isCourseComplete: boolean;
}

function getHeadingTexts({
  module: { order, title },
  remainingCount,
  isOffer,
  isCourseComplete,
}: SummaryHeadingProps): [title: string, message: string] {
  if (isOffer) return [t('learn.summary.offerTitle'), t('learn.summary.offerMessage')];
  if (isCourseComplete) return [t('learn.summary.courseTitle'), t('learn.summary.courseMessage')];
  if (remainingCount === 0) {
    return [t('learn.summary.moduleTitle', { order }), t('learn.summary.moduleMessage', { title })];
  }
  return [
    t('learn.summary.lessonTitle'),
    t('learn.summary.lessonMessage', { count: remainingCount, title }),
  ];
}

export function SummaryHeading(props: SummaryHeadingProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [title, message] = getHeadingTexts(props);
  return (
    <View className="items-center gap-0.5 pt-5">
      <Mascot pose={props.isOffer ? 'default' : 'success'} size={isShortWindow ? 84 : 164} />
      <Text role="heading" variant={isShortWindow ? 'title' : 'display'} className="text-center">
        {title}
      </Text>
      <Text variant={isShortWindow ? 'bodySmall' : 'body'} className="text-center">
        {message}
      </Text>
    </View>
  );
}

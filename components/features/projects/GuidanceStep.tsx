import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { ProjectStepDetail } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { scaleWithText } from '@/src/theme/scaleWithText';

interface GuidanceStepProps extends ProjectStepDetail {
  stepNumber: number;
  /** Markdown. */
  text: string;
}

export function GuidanceStep({ stepNumber, title, text, lessonIds }: GuidanceStepProps): ReactNode {
  return (
    <Card className="gap-2.5 pb-2">
      <View className="flex-row items-center gap-3">
        <View
          aria-hidden
          className="aspect-square items-center justify-center rounded-full bg-primary-soft"
          style={{ width: scaleWithText(20) + 12 }}
        >
          <Text variant="labelSmall" color="primary">
            {stepNumber}
          </Text>
        </View>
        <InlineMarkdown
          role="heading"
          aria-label={t('projects.step', { number: stepNumber, title: stripInlineMarkdown(title) })}
          variant="label"
          className="flex-1"
          source={title}
        />
      </View>
      <MarkdownText source={text} />
      <View>
        {lessonIds.map((lessonId) => (
          <LessonLink key={lessonId} lessonId={lessonId} />
        ))}
      </View>
    </Card>
  );
}

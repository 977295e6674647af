import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { ProgramActions } from '@/components/code/ProgramActions';
import { LessonLink } from '@/components/course/LessonLink';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ProjectExtension } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

/** One idea of "Take it further". */
export function ExtensionCard({ title, text, lessonIds, example }: ProjectExtension): ReactNode {
  return (
    <Card className="gap-2.5 pb-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={Lightbulb} color="primary" />
        <Text role="heading" variant="label" className="flex-1">
          {title}
        </Text>
      </View>
      <MarkdownText source={text} />
      {example && (
        // The negative margin offsets the card padding.
        <View className="-mx-3">
          <CodeBlock code={example.code}>
            <CodeOutput label={t('content.code.output')} text={example.expectedOutput} />
            <ProgramActions name={title} code={example.code} stdin={example.stdin} />
          </CodeBlock>
        </View>
      )}
      <View>
        {lessonIds.map((lessonId) => (
          <LessonLink key={lessonId} lessonId={lessonId} />
        ))}
      </View>
    </Card>
  );
}

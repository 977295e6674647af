import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeActionBar } from '@/components/code/CodeActionBar';
import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { CopyButton } from '@/components/code/CopyButton';
import { ProgramActions } from '@/components/code/ProgramActions';
import type { CodeBlock as CodeContentBlock } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { ExampleDrawing } from './ExampleDrawing';

interface CodeExampleProps {
  block: CodeContentBlock;
  lessonTitle: string;
}

export function CodeExample({ block, lessonTitle }: CodeExampleProps): ReactNode {
  const { code, stdin, expectedOutput, expectedTraceback, drawingAltText } = block;
  const isPython = block.language === 'python';
  const hasOutput = Boolean(expectedOutput) || expectedTraceback !== undefined;
  return (
    // The negative margin offsets the callout padding.
    <View className={mergeClasses(block.calloutType && '-mx-2.5')}>
      <CodeBlock code={code} isPython={isPython}>
        {stdin !== undefined && <CodeOutput label={t('content.code.input')} text={stdin} />}
        {hasOutput && (
          <CodeOutput
            label={t(
              block.isOutputVariable ? 'content.code.variableOutput' : 'content.code.output',
            )}
            text={expectedOutput}
            traceback={expectedTraceback}
          />
        )}
        {drawingAltText !== undefined && (
          <ExampleDrawing code={code} stdin={stdin} altText={drawingAltText} />
        )}
        {isPython ? (
          <ProgramActions name={lessonTitle} code={code} stdin={stdin} />
        ) : (
          <CodeActionBar>
            <CopyButton code={code} />
          </CodeActionBar>
        )}
      </CodeBlock>
    </View>
  );
}

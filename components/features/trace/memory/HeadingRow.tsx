import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { t } from '@/src/i18n/i18n';
import type { DiagramRow, ValueRow } from '@/src/python/trace/memoryDiagram';
import type { TraceFrame } from '@/src/python/trace/types';

import { DiagramText } from './DiagramText';

function FrameHeading({ frame, isRunning }: { frame: TraceFrame; isRunning: boolean }): ReactNode {
  const { kind, name, lineNumber } = frame;
  if (kind === 'module' && (isRunning || frame.hasEnded)) {
    return (
      <Text variant="caption" className="px-1">
        {t('trace.memory.globalNames')}
      </Text>
    );
  }
  return (
    <TintedView
      accessible
      tone={isRunning ? 'accent' : 'neutral'}
      className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-xl px-2.5 py-1.5"
    >
      {kind === 'module' ? (
        <Text variant="caption" font="bold" color="text">
          {t('trace.memory.globalNames')}
        </Text>
      ) : (
        <DiagramText font="monoBold" color={isRunning ? 'accent' : 'text'}>
          {t(`trace.memory.${kind}Frame`, { name })}
        </DiagramText>
      )}
      <Text variant="badge" font="medium" color={isRunning ? 'accent' : 'textMuted'}>
        {isRunning ? t('trace.memory.running') : t('trace.memory.waiting', { lineNumber })}
      </Text>
    </TintedView>
  );
}

export function HeadingRow({ row }: { row: Exclude<DiagramRow, ValueRow> }): ReactNode {
  switch (row.type) {
    case 'frame':
      return (
        <View className="gap-2">
          <FrameHeading frame={row.frame} isRunning={row.isRunning} />
          {row.isEmpty && (
            <Text variant="bodySmall" color="textMuted" className="px-1">
              {t('trace.memory.noNames')}
            </Text>
          )}
        </View>
      );
    case 'omittedFrames':
      return (
        <View className="rounded-xl border border-dashed border-text-muted px-2.5 py-1.5">
          <Text variant="caption" className="text-center">
            {t('trace.memory.omittedFrames', { count: row.count })}
          </Text>
        </View>
      );
    case 'detachedHeading':
      return (
        <Text variant="caption" className="px-1">
          {t('trace.memory.detachedObjects')}
        </Text>
      );
  }
}

import { useFocusEffect } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CodeSection } from '@/components/code/CodeSection';
import { StaticDrawing } from '@/components/code/drawing/StaticDrawing';
import { useQueuedRun } from '@/components/python/useQueuedRun';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { getFrameAfter } from '@/src/python/drawing/frame';
import { createPicture } from '@/src/python/drawing/layers';
import { createTimeline } from '@/src/python/drawing/timeline';
import type { Picture } from '@/src/python/drawing/types';

interface ExampleDrawingProps {
  code: string;
  stdin?: string;
  altText: string;
}

/** Runs `code` and shows its drawing. The height is fixed, so the result causes no layout shift. */
export function ExampleDrawing({ code, stdin = '', altText }: ExampleDrawingProps): ReactNode {
  const { startRun, hasStartFailed } = useQueuedRun();
  const [picture, setPicture] = useState<Picture>();

  const loadPicture = useCallback(() => {
    if (picture) return;
    startRun({ code, stdin }, ({ status, drawing = [] }) => {
      if (status === 'stopped') return;
      const timeline = createTimeline(drawing);
      setPicture(createPicture(timeline, getFrameAfter(timeline)));
    });
  }, [picture, startRun, code, stdin]);
  // Leaving the screen cancels the run, so it starts again on return.
  useFocusEffect(loadPicture);

  return (
    <CodeSection label={t('drawing.title')}>
      <View className="mx-3.5 mb-3.5 mt-1 h-52 overflow-hidden rounded-xl">
        {hasStartFailed ? (
          <View className="flex-1 items-center justify-center">
            <Text variant="caption" className="text-center">
              {t('run.startFailed.title')}
            </Text>
            <TextButton
              icon={RotateCcw}
              label={t('run.retry')}
              className="self-center"
              onPress={loadPicture}
            />
          </View>
        ) : (
          <View
            accessible
            role="img"
            aria-label={altText}
            aria-busy={!picture}
            className="flex-1 justify-center"
          >
            {picture ? <StaticDrawing picture={picture} /> : <Spinner isDecorative />}
          </View>
        )}
      </View>
    </CodeSection>
  );
}

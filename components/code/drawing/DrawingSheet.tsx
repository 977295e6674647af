import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import type { Size, Zoom } from '@/components/ui/zoom/zoom';
import { ZoomView } from '@/components/ui/zoom/ZoomView';
import { t } from '@/src/i18n/i18n';
import type { Frame } from '@/src/python/drawing/frame';
import { createPicture } from '@/src/python/drawing/layers';
import type { Timeline } from '@/src/python/drawing/timeline';
import type { Bounds } from '@/src/python/drawing/types';

import { StaticDrawing } from './StaticDrawing';

/** Returns the bounds that, fitted into `viewport`, show what `zoom` shows of `bounds`. */
function zoomBounds({ left, top, right, bottom }: Bounds, zoom: Zoom, viewport: Size): Bounds {
  const pixelsPerPoint = Math.max(
    (right - left) / viewport.width,
    (bottom - top) / viewport.height,
  );
  const x = (left + right) / 2 + zoom.x * pixelsPerPoint;
  const y = (top + bottom) / 2 + zoom.y * pixelsPerPoint;
  const xRadius = (right - left) / 2 / zoom.scale;
  const yRadius = (bottom - top) / 2 / zoom.scale;
  return { left: x - xRadius, top: y - yRadius, right: x + xRadius, bottom: y + yRadius };
}

interface DrawingSheetProps {
  timeline: Timeline;
  frame: Frame;
  description: string;
  onDismiss: () => void;
}

export function DrawingSheet({
  timeline,
  frame,
  description,
  onDismiss,
}: DrawingSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const picture = createPicture(timeline, frame);
  return (
    <Sheet title={timeline.title || t('drawing.title')} onDismiss={onDismiss}>
      <View className="shrink" style={{ height }}>
        <ZoomView
          renderDetail={(zoom, viewport) => (
            <StaticDrawing
              picture={{ ...picture, bounds: zoomBounds(picture.bounds, zoom, viewport) }}
            />
          )}
        >
          <View accessible role="img" aria-label={description} className="flex-1">
            <StaticDrawing picture={picture} />
          </View>
        </ZoomView>
      </View>
    </Sheet>
  );
}

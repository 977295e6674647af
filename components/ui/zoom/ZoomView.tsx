import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { t } from '@/src/i18n/i18n';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { INITIAL_ZOOM, MAX_ZOOM_SCALE, panZoom, scaleZoom, type Size, type Zoom } from './zoom';

const BUTTON_ZOOM_FACTOR = 2;

/** The height of the row under the viewport. */
export const ZOOM_CONTROLS_HEIGHT = 64;

interface ZoomViewProps {
  /** Fills the viewport at scale 1. */
  children: ReactNode;
  /**
   * A phone magnifies the pixels of `children`. This renders an opaque, sharp copy of the part that
   * `zoom` shows, at the size of `viewport`. It covers that part after each gesture.
   */
  renderDetail?: (zoom: Zoom, viewport: Size) => ReactNode;
}

/** A viewport with pinch zoom and panning, above buttons that zoom without a multi-touch gesture. */
export function ZoomView({ children, renderDetail }: ZoomViewProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [settledZoom, setSettledZoom] = useState(INITIAL_ZOOM);
  const zoom = useSharedValue(INITIAL_ZOOM);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get()));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, zoom.get()));

  function zoomAtCenter(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    const nextZoom = scaleZoom(settledZoom, factor, center, viewport);
    zoom.set(nextZoom);
    setSettledZoom(nextZoom);
  }

  const contentStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ scale }, { translateX: -x }, { translateY: -y }] };
  });
  const { scale, x, y } = settledZoom;
  const inverseTransform = [{ translateX: x }, { translateY: y }, { scale: 1 / scale }];

  return (
    <View className="flex-1">
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} className="flex-1 overflow-hidden border-y border-border">
          <Animated.View
            style={[StyleSheet.absoluteFill, contentStyle]}
            onLayout={({ nativeEvent: { layout } }) =>
              setViewport({ width: layout.width, height: layout.height })
            }
          >
            {children}
            {scale > 1 && (
              <View
                aria-hidden
                className="absolute inset-0"
                style={{ transform: inverseTransform }}
              >
                {renderDetail?.(settledZoom, viewport)}
              </View>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        className="flex-row items-center gap-3 px-5"
        style={{ minHeight: ZOOM_CONTROLS_HEIGHT }}
      >
        <Text variant="caption" isScaleLimited className="flex-1">
          {t('zoom.instructions')}
        </Text>
        <IconButton
          isRepeatable
          icon={ZoomOut}
          label={t('zoom.out')}
          disabled={scale === 1}
          onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isRepeatable
          icon={ZoomIn}
          label={t('zoom.in')}
          disabled={scale === MAX_ZOOM_SCALE}
          onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

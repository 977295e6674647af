import { useEffect, useLayoutEffect } from 'react';
import type { ScrollView } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  measure,
  scrollTo,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ResultScroll } from '@/components/editor/useResultScroll';
import { playTapHaptic } from '@/src/services/haptics';

import {
  clampTouchY,
  createDragTouch,
  getRowDrag,
  getScrollStep,
  type DragTouch,
} from './dragTouch';
import { findDropIndex, type RowDrag } from './rowDrag';

/** Less than the touch slop of a scroll view, so that the handle takes the touch first. */
const MIN_DRAG_DISTANCE = 1;

export interface RowDragOptions {
  lines: string[];
  resultScroll: ResultScroll;
  /** Must replace `lines`, even when the indexes are equal: that ends the drag. */
  onDrop: (fromIndex: number, toIndex: number) => void;
}

export interface RowDragController {
  activeDrag: DerivedValue<RowDrag | null>;
  createGesture: (index: number) => PanGesture;
}

/** Drags one row at a time, and scrolls the screen while the touch is at its top or bottom edge. */
export function useRowDrag(
  rowHeights: number[],
  { lines, resultScroll: { scrollViewRef, getScrollOffset }, onDrop }: RowDragOptions,
): RowDragController {
  const activeTouch = useSharedValue<DragTouch | null>(null);
  const startScrollOffset = useSharedValue(0);
  const animatedRef = useAnimatedRef<ScrollView>();
  useEffect(() => void animatedRef(scrollViewRef.current), [animatedRef, scrollViewRef]);

  // The offsets stay until the new order is rendered, or the rows would jump back for a frame.
  useLayoutEffect(() => activeTouch.set(null), [activeTouch, lines]);

  const activeDrag = useDerivedValue(() => {
    const touch = activeTouch.get();
    return touch && getRowDrag(rowHeights, touch);
  });

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const touch = activeTouch.get();
    const step = touch && getScrollStep(rowHeights, touch, timeSincePreviousFrame ?? 0);
    if (!step) return;
    const scrollDistance = touch.scrollDistance + step;
    activeTouch.set({ ...touch, scrollDistance });
    scrollTo(animatedRef, 0, startScrollOffset.get() + scrollDistance, false);
  }, false);

  function startDrag(): void {
    playTapHaptic();
    startScrollOffset.set(getScrollOffset());
    edgeScroll.setActive(true);
  }

  function endDrag(fromIndex: number, toIndex: number): void {
    edgeScroll.setActive(false);
    onDrop(fromIndex, toIndex);
  }

  function createGesture(index: number): PanGesture {
    return Gesture.Pan()
      .minDistance(MIN_DRAG_DISTANCE)
      .onStart(({ absoluteY }) => {
        const viewport = measure(animatedRef);
        activeTouch.set(viewport && createDragTouch(index, absoluteY, viewport));
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ absoluteY }) => {
        activeTouch.set((touch) => touch && { ...touch, y: absoluteY });
      })
      .onEnd((_event, isCompleted) => {
        const touch = isCompleted ? activeTouch.get() : null;
        // Stops the scrolling in this frame; `endDrag` runs later, on the other thread.
        activeTouch.set(touch && { ...touch, y: clampTouchY(touch) });
        const dropIndex = touch ? findDropIndex(rowHeights, getRowDrag(rowHeights, touch)) : index;
        scheduleOnRN(endDrag, index, dropIndex);
      });
  }

  return { activeDrag, createGesture };
}

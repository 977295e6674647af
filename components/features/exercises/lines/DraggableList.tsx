import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { playTapHaptic } from '@/src/services/haptics';

import { clampDragOffset, findDropIndex, getRowShift, type RowDrag } from './rowDrag';

/** Less than the touch slop of a scroll view, so that the handle takes the touch first. */
const MIN_DRAG_DISTANCE = 1;
const SHIFT_DURATION_MS = 140;
const DRAGGED_SCALE = 1.03;

interface DraggableListProps {
  lines: string[];
  renderRow: (line: string, index: number, handle: ReactNode) => ReactNode;
  /** Must replace `lines`, even when the indexes are equal: that ends the drag. */
  onDrop: (fromIndex: number, toIndex: number) => void;
}

interface DraggableRowProps extends Omit<DraggableListProps, 'lines'> {
  line: string;
  index: number;
  rowHeights: number[];
  activeDrag: SharedValue<RowDrag | null>;
  onHeightChange: (height: number) => void;
}

function DraggableRow({
  line,
  index,
  rowHeights,
  activeDrag,
  renderRow,
  onHeightChange,
  onDrop,
}: DraggableRowProps): ReactNode {
  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => scheduleOnRN(playTapHaptic))
    .onUpdate(({ translationY }) => {
      const offset = clampDragOffset(rowHeights, { index, offset: translationY });
      activeDrag.set({ index, offset });
    })
    .onEnd(({ translationY }, isCompleted) => {
      const dropIndex = findDropIndex(rowHeights, { index, offset: translationY });
      scheduleOnRN(onDrop, index, isCompleted ? dropIndex : index);
    });

  const style = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    if (drag?.index === index) {
      return { zIndex: 1, transform: [{ translateY: drag.offset }, { scale: DRAGGED_SCALE }] };
    }
    const translateY = drag
      ? withTiming(getRowShift(rowHeights, drag, index), { duration: SHIFT_DURATION_MS })
      : 0;
    return { zIndex: 0, transform: [{ translateY }, { scale: 1 }] };
  });

  const handle = (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        className="w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} color="textMuted" />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View
      style={style}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {renderRow(line, index, handle)}
    </Animated.View>
  );
}

/** Rows of any height, each dragged by its handle. A drag elsewhere scrolls the screen. */
export function DraggableList({ lines, ...rowProps }: DraggableListProps): ReactNode {
  const activeDrag = useSharedValue<RowDrag | null>(null);
  const [heightsByIndex, setHeightsByIndex] = useState<Record<number, number>>({});
  const rowHeights = lines.map((_, index) => heightsByIndex[index] ?? 0);
  // The offsets stay until the new order is rendered, or the rows would jump back for a frame.
  useLayoutEffect(() => activeDrag.set(null), [activeDrag, lines]);

  return lines.map((line, index) => (
    <DraggableRow
      key={index}
      line={line}
      index={index}
      rowHeights={rowHeights}
      activeDrag={activeDrag}
      onHeightChange={(height) => setHeightsByIndex((heights) => ({ ...heights, [index]: height }))}
      {...rowProps}
    />
  ));
}

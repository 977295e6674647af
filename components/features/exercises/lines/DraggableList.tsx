import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';

import { getRowShift } from './rowDrag';
import { useRowDrag, type RowDragController, type RowDragOptions } from './useRowDrag';

const SHIFT_DURATION_MS = 140;
const DRAGGED_SCALE = 1.03;

interface DraggableListProps extends RowDragOptions {
  renderRow: (line: string, index: number, handle: ReactNode) => ReactNode;
}

interface DraggableRowProps extends Pick<DraggableListProps, 'renderRow'>, RowDragController {
  line: string;
  index: number;
  rowHeights: number[];
  onHeightChange: (height: number) => void;
}

function DraggableRow({
  line,
  index,
  rowHeights,
  activeDrag,
  createGesture,
  renderRow,
  onHeightChange,
}: DraggableRowProps): ReactNode {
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
    <GestureDetector gesture={createGesture(index)}>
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
export function DraggableList({ renderRow, ...dragOptions }: DraggableListProps): ReactNode {
  const { lines } = dragOptions;
  const [heightsByIndex, setHeightsByIndex] = useState<Record<number, number>>({});
  const rowHeights = lines.map((_, index) => heightsByIndex[index] ?? 0);
  const dragController = useRowDrag(rowHeights, dragOptions);

  return lines.map((line, index) => (
    <DraggableRow
      key={index}
      line={line}
      index={index}
      rowHeights={rowHeights}
      renderRow={renderRow}
      onHeightChange={(height) => setHeightsByIndex((heights) => ({ ...heights, [index]: height }))}
      {...dragController}
    />
  ));
}

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { MemoryDiagram } from '@/src/python/trace/memoryDiagram';
import type { TraceReference } from '@/src/python/trace/types';
import { scaleWithText } from '@/src/theme/scaleWithText';

import { DiagramText } from './DiagramText';

export const TagContext = createContext<MemoryDiagram['tagsById']>({});

/** The type of a value, after the tag of the object `id` if it has one. */
export function TypeLabel({ typeName, id }: { typeName: string; id?: number }): ReactNode {
  const tagsById = useContext(TagContext);
  const tag = id === undefined ? undefined : tagsById[id];
  const tagSize = scaleWithText(16) + 2;
  return (
    <View className="max-w-full shrink flex-row items-center gap-1">
      {tag !== undefined && (
        <View
          className="items-center justify-center rounded-full bg-primary px-1"
          style={{ minWidth: tagSize, minHeight: tagSize }}
        >
          <Text variant="badge" color="onPrimary">
            {tag}
          </Text>
        </View>
      )}
      <DiagramText font="monoBold" color="primary">
        {typeName}
      </DiagramText>
    </View>
  );
}

/** References the object with the same tag. An object that was not recorded has no tag. */
export function LinkLabel({ typeName, id }: TraceReference): ReactNode {
  const isRecorded = id in useContext(TagContext);
  return (
    <View className="max-w-full flex-row items-center gap-0.5">
      {isRecorded && <Icon icon={ArrowRight} color="primaryGraphic" size={15} strokeWidth={2.8} />}
      <TypeLabel typeName={isRecorded ? typeName : `${typeName} …`} id={id} />
    </View>
  );
}

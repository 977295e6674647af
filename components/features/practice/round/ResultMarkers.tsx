import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TintedView } from '@/components/ui/TintedView';
import type { ItemResult } from '@/src/domain/practiceRound';

/** One icon for each result, in order. Decorative, because the score states the same. */
export function ResultMarkers({ results }: { results: ItemResult[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {results.map(({ item, isCorrect }) => {
        const tone = isCorrect ? 'primary' : 'danger';
        return (
          <TintedView
            key={item.id}
            tone={tone}
            className="h-7 flex-1 items-center justify-center rounded-[10px]"
          >
            <Icon icon={isCorrect ? Check : X} color={tone} size={14} strokeWidth={3} />
          </TintedView>
        );
      })}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

import { TopicCard } from './TopicCard';

interface TopicSheetProps {
  onStart: (lessonIds: string[]) => void;
  onDismiss: () => void;
}

function CardSeparator(): ReactNode {
  return <View className="h-2" />;
}

export function TopicSheet({ onStart, onDismiss }: TopicSheetProps): ReactNode {
  const { modules } = useCatalog();
  const [chosenLessonIds, setChosenLessonIds] = useState<string[]>([]);

  function setLessonsChosen(lessonIds: string[], isChosen: boolean): void {
    const otherIds = chosenLessonIds.filter((id) => !lessonIds.includes(id));
    setChosenLessonIds(isChosen ? [...otherIds, ...lessonIds] : otherIds);
  }

  return (
    <Sheet title={t('practice.chooseTopics.title')} onDismiss={onDismiss}>
      <ScreenList
        data={modules}
        ItemSeparatorComponent={CardSeparator}
        contentContainerStyle={{ paddingTop: 0, paddingBottom: 12 }}
        renderItem={({ item: module }) => (
          <TopicCard
            module={module}
            chosenLessonIds={chosenLessonIds}
            onChange={setLessonsChosen}
          />
        )}
      />
      <View className="border-t border-border px-5 py-3">
        <Button
          label={t('practice.chooseTopics.start', { count: chosenLessonIds.length })}
          disabled={chosenLessonIds.length === 0}
          onPress={() => onStart(chosenLessonIds)}
        />
      </View>
    </Sheet>
  );
}

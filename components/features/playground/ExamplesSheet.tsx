import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dices from 'lucide-react-native/icons/dices';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import Palette from 'lucide-react-native/icons/palette';
import Rocket from 'lucide-react-native/icons/rocket';
import Sprout from 'lucide-react-native/icons/sprout';
import Turtle from 'lucide-react-native/icons/turtle';
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, type SheetHandle } from '@/components/ui/Sheet';
import { toProgramSource, type ProgramSource } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

type TileProps = ComponentProps<typeof IconTile>;

const TILES_BY_TOPIC: Record<string, TileProps> = {
  'First steps': { icon: Sprout, tone: 'primary' },
  Drawing: { icon: Turtle, tone: 'info' },
  'Text art': { icon: Palette, tone: 'accent' },
  Games: { icon: Gamepad2, tone: 'streak' },
  'Words and ciphers': { icon: KeyRound, tone: 'primary' },
  'Numbers and charts': { icon: ChartColumn, tone: 'info' },
  'Dates and calendars': { icon: CalendarDays, tone: 'accent' },
  Simulations: { icon: Dices, tone: 'streak' },
};
const DEFAULT_TILE: TileProps = { icon: Rocket, tone: 'primary' };

interface TopicSectionProps {
  topic: string;
  onSelect: (source: ProgramSource) => void;
}

function TopicSection({ topic, onSelect }: TopicSectionProps): ReactNode {
  const examples = useCatalog().playgroundExamples.filter((example) => example.topic === topic);
  return (
    <View className="gap-3 pb-3">
      <SectionLabel label={topic} />
      <ListCard>
        {examples.map((example) => (
          <LinkRow
            key={example.id}
            leading={<IconTile {...(TILES_BY_TOPIC[topic] ?? DEFAULT_TILE)} />}
            title={example.title}
            detail={example.summary}
            trailing={null}
            onPress={() => onSelect(toProgramSource(example))}
          />
        ))}
      </ListCard>
    </View>
  );
}

interface ExamplesSheetProps {
  onSelect: (source: ProgramSource) => void;
  onDismiss: () => void;
}

export function ExamplesSheet({ onSelect, onDismiss }: ExamplesSheetProps): ReactNode {
  const { playgroundExamples } = useCatalog();
  const sheetRef = useRef<SheetHandle>(null);
  const topics = Array.from(new Set(playgroundExamples.map((example) => example.topic)));

  function selectExample(source: ProgramSource): void {
    sheetRef.current?.closeSheet();
    onSelect(source);
  }

  return (
    <Sheet ref={sheetRef} title={t('playground.examples')} onDismiss={onDismiss}>
      <ScreenList
        data={topics}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        ItemSeparatorComponent={undefined}
        contentContainerStyle={{ paddingTop: 0, paddingBottom: 8 }}
        renderItem={({ item: topic }) => <TopicSection topic={topic} onSelect={selectExample} />}
      />
    </Sheet>
  );
}

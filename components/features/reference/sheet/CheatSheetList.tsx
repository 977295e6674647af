import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverImage, CoverTile } from '@/components/course/Cover';
import { ScreenList } from '@/components/layout/ScreenList';
import { Card } from '@/components/ui/Card';
import { OutlinedLinkRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';
import { SCREEN_GAP } from '@/src/theme/metrics';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

function CheatSheetCard({ moduleId, isRow }: { moduleId: string; isRow: boolean }): ReactNode {
  const navigation = useRootNavigation();
  const module = useCatalog().getModule(moduleId);
  const detail = t('reference.sheet.module', { order: module.order });

  function openSheet(): void {
    navigation.navigate('CheatSheet', { moduleId });
  }

  return isRow ? (
    <OutlinedLinkRow
      title={module.title}
      detail={detail}
      leading={<CoverTile module={module} />}
      onPress={openSheet}
    />
  ) : (
    <Card className="flex-1 px-0 py-0">
      <PressableScale
        aria-label={`${module.title}, ${detail}`}
        className="grow p-1.5"
        onPress={openSheet}
      >
        <CoverImage module={module} />
        <View className="px-2 pb-2.5 pt-2">
          <Text variant="caption">{detail}</Text>
          <Text variant="labelSmall">{module.title}</Text>
        </View>
      </PressableScale>
    </Card>
  );
}

/** A grid of covers, or rows at a width where two columns would break a title's word. */
export function CheatSheetList(): ReactNode {
  const { cheatSheets } = useCatalog();
  const isCompact = useIsCompactWidth();
  const columnCount = isCompact ? 1 : 2;
  return (
    <ScreenList
      // FlatList throws when numColumns changes.
      key={columnCount}
      data={cheatSheets}
      numColumns={columnCount}
      initialNumToRender={8 / columnCount}
      columnWrapperStyle={isCompact ? undefined : { gap: SCREEN_GAP }}
      keyExtractor={({ moduleId }) => moduleId}
      renderItem={({ item }) => <CheatSheetCard moduleId={item.moduleId} isRow={isCompact} />}
    />
  );
}

import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type FlatList } from 'react-native';

import { Column } from '@/components/layout/Column';
import { ListSkeleton } from '@/components/layout/ListSkeleton';
import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { SearchList } from '@/components/layout/SearchList';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { UndoToast } from '@/components/ui/UndoToast';
import type { ProgramSummary } from '@/src/editor/programs';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { usePrograms } from '@/src/queries/programList';
import { useSelectTabProgram } from '@/src/queries/programs';
import { useToday } from '@/src/services/useToday';

import { ProgramMenuSheet } from './ProgramMenuSheet';
import { ProgramRow } from './ProgramRow';
import { useUndoableDeletion } from './useUndoableDeletion';

/** The limit doubles at the end of the list, so scrolling through n programs reads O(n) rows. */
const INITIAL_LIMIT = 30;

export function ProgramsScreen({ route, navigation }: RootScreenProps<'Programs'>): ReactNode {
  const today = useToday();
  const listRef = useRef<FlatList<ProgramSummary>>(null);
  const [filter, setFilter] = useState({ searchText: '', limit: INITIAL_LIMIT });
  const [menuProgram, setMenuProgram] = useState<ProgramSummary>();
  const query = usePrograms(filter);
  const { mutate: selectTabProgram } = useSelectTabProgram();
  const { lastDeletedProgram, deleteProgram, undoDeletion, discardDeletions } =
    useUndoableDeletion();
  const isSearching = filter.searchText.trim() !== '';
  const emptyTexts = t(isSearching ? 'programs.noResults' : 'programs.empty', {
    returnObjects: true,
  });

  const openProgram = useCallback(
    (programId: string) =>
      selectTabProgram(
        { programId },
        { onSuccess: () => navigation.popTo('Tabs', { screen: 'PlaygroundTab' }) },
      ),
    [navigation, selectTabProgram],
  );

  const openMenu = useCallback((program: ProgramSummary) => {
    Keyboard.dismiss();
    setMenuProgram(program);
  }, []);

  function closeMenu(): void {
    setMenuProgram(undefined);
  }

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function setSearchText(searchText: string): void {
    setFilter({ searchText, limit: INITIAL_LIMIT });
    scrollToTop();
  }

  function extendList(): void {
    if (query.data?.length === filter.limit) setFilter({ ...filter, limit: 2 * filter.limit });
  }

  return (
    <Screen>
      <StackHeader title={t('programs.title')}>
        <Button
          size="small"
          icon={Plus}
          label={t('programs.new')}
          onPress={() => openProgram(randomUUID())}
        />
      </StackHeader>
      <Column className="flex-row pb-2">
        <SearchField
          placeholder={t('programs.searchPlaceholder')}
          value={filter.searchText}
          onChange={setSearchText}
        />
      </Column>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowHeight={64} tileWidth={64} />}>
        {(programs) => (
          <SearchList
            ref={listRef}
            data={programs}
            initialNumToRender={8}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ProgramRow
                program={item}
                isOpen={item.id === route.params?.openProgramId}
                today={today}
                onOpen={openProgram}
                onOpenMenu={openMenu}
              />
            )}
            ListEmptyComponent={
              <EmptyState pose="empty" title={emptyTexts.title} message={emptyTexts.message}>
                <Button
                  variant="soft"
                  label={emptyTexts.action}
                  onPress={() => (isSearching ? setSearchText('') : openProgram(randomUUID()))}
                />
              </EmptyState>
            }
            // Lets the last row scroll clear of the toast.
            ListFooterComponent={<View className="h-12" />}
            onEndReached={extendList}
          />
        )}
      </QueryBoundary>
      {menuProgram && (
        <ProgramMenuSheet
          program={menuProgram}
          onDuplicated={scrollToTop}
          onDelete={() => deleteProgram(menuProgram.id, closeMenu)}
          onDismiss={closeMenu}
        />
      )}
      {/* Unmounted under the menu, so that it cannot time out while it is covered. */}
      {lastDeletedProgram && !menuProgram && (
        <UndoToast
          key={lastDeletedProgram.id}
          message={t('programs.deleted', { name: lastDeletedProgram.name })}
          onUndo={undoDeletion}
          onTimeout={discardDeletions}
        />
      )}
    </Screen>
  );
}

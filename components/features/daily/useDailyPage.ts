import { useNavigationState, useRoute } from '@react-navigation/native';
import { subHours } from 'date-fns/subHours';
import { useState } from 'react';

import type { DailyStatus } from '@/src/domain/daily';
import { useClockValue } from '@/src/services/useClockValue';
import { includesDate, toLocalDate, type LocalDate } from '@/src/time/localDate';

const GRACE_PERIOD_HOURS = 1;

interface PageState {
  date: LocalDate;
  selectedIndex: number | null;
  /** True when a date change has discarded a selection that was not confirmed. */
  isSelectionDiscarded: boolean;
}

export interface DailyPageController extends PageState {
  selectOption: (index: number) => void;
  showToday: () => void;
}

/**
 * Holds the date on screen and its selection. For GRACE_PERIOD_HOURS after midnight, a page with a
 * selection or a result stays until showToday is called or another tab is selected.
 */
export function useDailyPage(status: DailyStatus): DailyPageController {
  const todayPage: PageState = {
    date: status.today,
    selectedIndex: null,
    isSelectionDiscarded: false,
  };
  const [page, setPage] = useState(todayPage);
  const route = useRoute();
  // Unlike useIsFocused, this stays true while a lesson or Daily History covers the tab.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const graceDate = useClockValue((now) => toLocalDate(subHours(now, GRACE_PERIOD_HOURS)));

  if (page.date !== status.today) {
    const hasResult = includesDate(status.streaks, page.date);
    const hasSelection = page.selectedIndex !== null && !hasResult;
    const isKept = isTabSelected && page.date === graceDate && (hasResult || hasSelection);
    if (!isKept) setPage({ ...todayPage, isSelectionDiscarded: hasSelection });
  }

  return {
    ...page,
    selectOption: (selectedIndex) => setPage({ ...page, selectedIndex }),
    showToday: () => setPage(todayPage),
  };
}

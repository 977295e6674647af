import { toLocalDate, type LocalDate } from '@/src/time/localDate';

import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

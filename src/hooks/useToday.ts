import { toLocalDate, type LocalDate } from '@/src/domain/localDate';

import { useClockValue } from './useClockValue';

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

import type { UseQueryResult } from '@tanstack/react-query';

import {
  listPlacements,
  recordPlacementAnswer,
  type PlacementUpdate,
} from '@/src/database/repositories/placements';
import { openPlacement, type PlacementSession } from '@/src/domain/placement';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useOneTimeQuery } from './databaseQuery';
import { ANSWER_RESOURCES } from './queryKeys';

export function usePlacementSession(): UseQueryResult<PlacementSession> {
  const catalog = useCatalog();
  return useOneTimeQuery({
    key: ['levelEvidence', 'placementSession'],
    read: async (reader, now) => openPlacement(catalog, await listPlacements(reader), now),
  });
}

export function useRecordPlacementAnswer(): DatabaseMutation<PlacementUpdate> {
  return useDatabaseMutation(recordPlacementAnswer, ['levelEvidence', ...ANSWER_RESOURCES]);
}

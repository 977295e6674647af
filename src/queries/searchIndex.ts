import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildSearchIndex, type SearchIndex } from '@/src/search/searchIndex';
import { useCatalog } from '@/src/services/useCatalog';

/** Builds the index on first use, and keeps it until the app ends. */
export function useSearchIndex(): UseQueryResult<SearchIndex> {
  const catalog = useCatalog();
  return useQuery({
    queryKey: ['searchIndex', catalog.version],
    queryFn: () => buildSearchIndex(catalog),
    structuralSharing: false,
  });
}

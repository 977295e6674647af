import { useServices } from '@/src/services/ServicesContext';

import type { Catalog } from './catalog';

export function useCatalog(): Catalog {
  return useServices().catalog;
}

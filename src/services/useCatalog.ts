import type { Catalog } from '@/src/content/catalog';

import { useServices } from './ServicesContext';

export function useCatalog(): Catalog {
  return useServices().catalog;
}

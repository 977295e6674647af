import { createContext } from 'react';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';

import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

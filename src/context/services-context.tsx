import { createContext } from 'react';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import type { Services } from '@/src/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

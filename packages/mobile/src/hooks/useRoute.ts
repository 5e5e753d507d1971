import type { Route } from '../services/types';
import { useRoutesById } from './useRoutesById';

export function useRoute(routeId: string | null | undefined): Route | undefined {
  const routesById = useRoutesById();
  return routeId ? routesById.get(routeId) : undefined;
}

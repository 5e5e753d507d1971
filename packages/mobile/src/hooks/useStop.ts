import type { Stop } from '../services/types';
import { useStopsById } from './useStopsById';

export function useStop(stopId: string | null | undefined): Stop | undefined {
  const stopsById = useStopsById();
  return stopId ? stopsById.get(stopId) : undefined;
}

import type { ApiClient } from '../services/api/apiClient';
import { useOrganizationScope } from './useOrganizationScope';

/** Returns the client for the signed-in user and the active organization. */
export function useApi(): ApiClient {
  return useOrganizationScope().api;
}

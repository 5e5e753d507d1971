import type { Me } from '../services/types';
import { useAccount } from './useAccount';

export function useMe(): Me {
  return useAccount().me;
}

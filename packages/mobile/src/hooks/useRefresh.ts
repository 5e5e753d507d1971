import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches every query in use, for a screen that combines several. */
export function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}

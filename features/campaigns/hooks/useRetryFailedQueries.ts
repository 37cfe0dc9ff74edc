import { useRuntime } from '@/contexts/ServicesContext';

/** Returns a function that repeats only the screen's failed requests, so that one card's retry spends no other quota. */
export function useRetryFailedQueries(): () => void {
  const { queryClient } = useRuntime();
  return () =>
    void queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
}

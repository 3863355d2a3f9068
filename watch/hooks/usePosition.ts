import { useQuery } from '@tanstack/react-query';
import { useWatchServices } from '../services/watchServices';

const STALE_TIME_MS = 60_000;

/** Asks for permission and reads the position only while `isNeeded`. The last position stays available afterwards. */
export function usePosition(isNeeded: boolean) {
  const { location } = useWatchServices();
  const { data, isLoading } = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getPosition({ canPrompt: true }),
    enabled: isNeeded,
    staleTime: STALE_TIME_MS,
  });
  return { position: data ?? null, isLocating: isLoading };
}

import { isTicketLive } from '@tandian/contracts';
import { PendingScreen } from '@/components/ui/Screen';
import { useOwnTickets } from '@/hooks/queues/useQueues';
import { JoinQueueScreen } from './JoinQueueScreen';
import { TicketScreen } from './TicketScreen';

/** The user's live ticket at this merchant, or else the form that takes one. */
export function QueueScreen({ merchantId }: { merchantId: string }) {
  const query = useOwnTickets();
  const latestTicket = query.data?.items.filter((ticket) => ticket.merchantId === merchantId).at(-1);
  if (query.isLoading) {
    return <PendingScreen query={query} />;
  }
  return latestTicket && isTicketLive(latestTicket) ? (
    <TicketScreen ticket={latestTicket} query={query} />
  ) : (
    <JoinQueueScreen merchantId={merchantId} endedTicket={latestTicket} />
  );
}

import { useEffect, useState } from 'react';

import type { OutboxSummary } from '../../../sync/types';
import { useSession } from '../../session';

/** The outbox of each business of the user, as of the first render. Empty until they are read. */
export function useOutboxes(): OutboxSummary[] {
  const session = useSession();
  const [outboxes, setOutboxes] = useState<OutboxSummary[]>([]);
  useEffect(() => {
    session.listOutboxes().then(setOutboxes, console.warn);
  }, [session]);
  return outboxes;
}

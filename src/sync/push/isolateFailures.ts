import type { Clock } from '../clock';
import { isPermanentError, TransportError, type Transport } from '../transport';

/** What sending needs. A removed member's device has these and no replica. */
export interface Connection {
  transport: Transport;
  clock: Clock;
}

/** Corrects the clock. Rejects with a transient error unless the server answers a valid request. */
export async function pingServer({ transport, clock }: Connection): Promise<void> {
  try {
    await clock.measureRequest(() => transport.finalizeVouchers([]));
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    // A denial shows that the server works, and that the user is no longer a member.
    if (error.kind === 'failed') throw new TransportError('busy', `An empty call failed: ${error.message}`);
  }
}

/**
 * Sends `values` as one request. After a permanent error it halves them until the value at fault is
 * alone, and returns the result of `resolveFailure` for it. A transient error rejects.
 */
export async function sendIsolatingFailures<Value, Result>(
  connection: Connection,
  values: Value[],
  send: (values: Value[]) => Promise<Result[]>,
  resolveFailure: (value: Value, error: TransportError) => Result | Promise<Result>,
): Promise<Result[]> {
  async function retrySingleValue(value: Value): Promise<Result[]> {
    // Neither an outage of the server nor a wrong clock may refuse a valid change.
    await pingServer(connection);
    try {
      return await send([value]);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      return [await resolveFailure(value, error)];
    }
  }

  async function sendBatch(batch: Value[]): Promise<Result[]> {
    const [firstValue] = batch;
    if (firstValue === undefined) return [];
    try {
      return await send(batch);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
    }
    if (batch.length === 1) return retrySingleValue(firstValue);
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await sendBatch(batch.slice(0, middleIndex))),
      ...(await sendBatch(batch.slice(middleIndex))),
    ];
  }

  return sendBatch(values);
}

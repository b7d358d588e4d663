import { isPosted, type Voucher } from '../domain';
import type { BooksContext } from './context';
import { findSavedVoucher } from './save/saveChanges';

/** Resolves when the voucher is posted or refused, the device is offline, or `timeoutMs` has passed. */
export function waitForFinalNumber(
  context: BooksContext,
  voucherId: string,
  timeoutMs: number,
  closeSignal: AbortSignal,
): Promise<Voucher | null> {
  const { publisher, scheduler } = context;
  if (closeSignal.aborted) return Promise.resolve(null);

  return new Promise((resolve) => {
    const cancelTimer = scheduler.setTimer(finishWaiting, timeoutMs);
    const unsubscribe = publisher.store.subscribe(checkVoucher);
    closeSignal.addEventListener('abort', finishWaiting);
    checkVoucher();

    function finishWaiting() {
      cancelTimer();
      unsubscribe();
      closeSignal.removeEventListener('abort', finishWaiting);
      resolve(findSavedVoucher(context, voucherId));
    }

    function checkVoucher() {
      const voucher = findSavedVoucher(context, voucherId);
      if (!voucher || isPosted(voucher) || !publisher.store.getState().status.isOnline) finishWaiting();
    }
  });
}

import { useState } from 'react';

import type { CollectionRecord, VoucherDraft } from '../../../domain';
import { useServices } from '../../../services';
import { confirmDeviceDate, getSaveErrorMessage, useBooks } from '../../session';

/** `saveRecords` resolves with false when nothing was saved. `errorMessage` then holds the cause, if any. */
export function useSaveRecords() {
  const books = useBooks();
  const { feedback } = useServices();
  const [errorMessage, setErrorMessage] = useState('');

  async function saveRecords(
    records: CollectionRecord[],
    openingVouchers: VoucherDraft[] = [],
  ): Promise<boolean> {
    if (openingVouchers.length > 0 && !(await confirmDeviceDate(books))) return false;
    try {
      await books.saveRecords(records, openingVouchers);
      feedback.vibrate('success');
      setErrorMessage('');
      return true;
    } catch (error) {
      feedback.vibrate('error');
      setErrorMessage(getSaveErrorMessage(error));
      return false;
    }
  }

  return { saveRecords, errorMessage };
}

import { useState } from 'react';

import type { CollectionRecord, VoucherDraft } from '../../../domain';
import { i18n } from '../../../i18n';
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
    // An opening voucher posts a difference from the books, which are incomplete during a first sync.
    if (openingVouchers.length > 0 && books.store.getState().status.historyProgress) {
      setErrorMessage(i18n.t('vouchers.opening.historyIncomplete'));
      return false;
    }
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

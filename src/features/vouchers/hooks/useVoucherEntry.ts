import { useState } from 'react';

import type { CalendarDate, Voucher, VoucherContext, VoucherDraft } from '../../../domain';
import { useBooks, usePermission, useSaveVoucher, useStableId } from '../../session';

/** Saves the one voucher of a form. `saveEntry` resolves with null when nothing was saved. */
export function useVoucherEntry() {
  const books = useBooks();
  const id = useStableId();
  const canChooseDate = usePermission('manage');
  const [errorMessage, setErrorMessage] = useState('');
  const saveVoucher = useSaveVoucher(setErrorMessage);

  function saveEntry(
    date: CalendarDate,
    createDraft: (context: VoucherContext) => VoucherDraft,
  ): Promise<Voucher | null> {
    setErrorMessage('');
    // A staff member's form may have been opened before midnight.
    return saveVoucher(() =>
      createDraft(books.createVoucherContext({ id, date: canChooseDate ? date : books.getToday() })),
    );
  }

  return { saveEntry, errorMessage };
}

import { useState } from 'react';

import { confirmAction } from '../../components';
import { getRecord } from '../../database';
import {
  VoucherError,
  type RecordCollection,
  type RecordTypes,
  type Voucher,
  type VoucherDraft,
} from '../../domain';
import { i18n } from '../../i18n';
import { formatLocalizedDate } from '../../i18n/formatting';
import { useServices } from '../../services';
import type { Books } from '../../sync/types';
import { useBooks } from './contexts';

/** An id that is constant while a form is mounted, so that submitting twice saves one document. */
export function useStableId(): string {
  const { createId } = useServices();
  const [id] = useState(createId);
  return id;
}

export function getSaveErrorMessage(error: unknown): string {
  return error instanceof VoucherError ? i18n.t(`voucherErrors.${error.code}`) : i18n.t('common.saveFailed');
}

/** Returns the stored version of `record`, which a sync may have replaced since a screen read it. */
export function getLatestRecord<Collection extends RecordCollection>(
  books: Books,
  collection: Collection,
  record: RecordTypes[Collection],
): RecordTypes[Collection] {
  return getRecord(books.database, collection, record.id) ?? record;
}

/** Asks the user about a device date that looks wrong. Resolves with true when saving may continue. */
export async function confirmDeviceDate(books: Books): Promise<boolean> {
  if (!books.needsDateConfirmation()) return true;
  const isConfirmed = await confirmAction({
    title: i18n.t('common.confirmDate.title', { date: formatLocalizedDate(books.getToday()) }),
    message: i18n.t('common.confirmDate.message'),
    confirmLabel: i18n.t('common.confirmDate.confirm'),
    cancelLabel: i18n.t('common.confirmDate.cancel'),
  });
  if (isConfirmed) books.confirmDate();
  return isConfirmed;
}

/**
 * Returns a function that saves the voucher built by `createDraft`. That function resolves with
 * null when nothing was saved, after passing the translated cause to `onError`.
 */
export function useSaveVoucher(onError: (message: string) => void) {
  const books = useBooks();
  const { feedback } = useServices();

  return async function saveVoucher(createDraft: () => VoucherDraft): Promise<Voucher | null> {
    if (!(await confirmDeviceDate(books))) return null;
    try {
      const voucher = await books.saveVoucher(createDraft());
      feedback.vibrate('success');
      return voucher;
    } catch (error) {
      feedback.vibrate('error');
      onError(getSaveErrorMessage(error));
      return null;
    }
  };
}

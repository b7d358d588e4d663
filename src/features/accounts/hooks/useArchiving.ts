import type { CollectionRecord, RecordTypes } from '../../../domain';
import { getLatestRecord, useBooks } from '../../session';
import { useSaveRecords } from './useSaveRecords';

/** `errorMessage` holds the cause when `setArchived` fails. */
export function useArchiving<Collection extends 'accounts' | 'parties'>(
  collection: Collection,
  record: RecordTypes[Collection],
) {
  const books = useBooks();
  const { saveRecords, errorMessage } = useSaveRecords();

  function setArchived(deleted: boolean): Promise<boolean> {
    const latestRecord = getLatestRecord(books, collection, record);
    return saveRecords([{ collection, record: { ...latestRecord, deleted } } as CollectionRecord]);
  }

  return { setArchived, errorMessage };
}

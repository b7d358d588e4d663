import { ALL_DATES, getLastVoucherKey, iterateVouchers, listRecords, type Database } from '../../../database';
import { countRecords, countVouchersInRange } from '../../../database/reports';
import type { Business, Member, RecordCollection } from '../../../domain';
import type { FileChunk } from '../../tasks/runTask';

const FORMAT_VERSION = 1;
const RECORD_PAGE_SIZE = 100;
const COLLECTIONS: RecordCollection[] = ['items', 'itemCosts', 'parties', 'accounts', 'estimates'];

function* iterateRecords(database: Database, collection: RecordCollection): Generator<object> {
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const records: { id: string }[] = listRecords(database, collection, { afterId, limit: RECORD_PAGE_SIZE });
    yield* records;
    afterId = records[RECORD_PAGE_SIZE - 1]?.id;
  }
}

/**
 * Yields one JSON object with every record and voucher of the business, one on each line. Sync continues
 * meanwhile, so the vouchers are those stored at the start, whose records are all in the file.
 */
export function* createDataExportChunks(
  database: Database,
  header: { exportedAt: number; business: Business; members: Member[] },
): Generator<FileChunk> {
  const lastVoucherKey = getLastVoucherKey(database);
  const totalCount = countRecords(database) + countVouchersInRange(database, ALL_DATES);
  let doneCount = 0;
  const createChunk = (text: string) => ({ text, doneCount, totalCount });

  function* createArrayChunks(name: string, entries: Iterable<object>) {
    let separator = '\n';
    yield createChunk(`,\n"${name}":[`);
    for (const entry of entries) {
      doneCount++;
      yield createChunk(separator + JSON.stringify(entry));
      separator = ',\n';
    }
    yield createChunk(']');
  }

  yield createChunk(`{"formatVersion":${FORMAT_VERSION}`);
  for (const [name, value] of Object.entries(header))
    yield createChunk(`,\n"${name}":${JSON.stringify(value)}`);
  for (const collection of COLLECTIONS)
    yield* createArrayChunks(collection, iterateRecords(database, collection));
  yield* createArrayChunks('vouchers', iterateVouchers(database, lastVoucherKey));
  yield createChunk('}\n');
}

import { createLine } from '../../src/domain';
import { buildParty, buildSale } from './builders';

/** Saves a bill of two bulbs at ₹100 plus 18%. With `partyFields` it is sold on credit to a new customer. */
export async function saveBulbSale({ books }, partyFields = null) {
  const party = partyFields && buildParty({ ...partyFields, ...books.createRecordMetadata() });
  if (party) await books.saveRecords([{ collection: 'parties', record: party }]);
  const lines = [
    createLine({ description: 'LED bulb', qtyMilli: 2000, ratePaise: 10_000, gstRateBps: 1800 }),
  ];
  return books.saveVoucher(buildSale({ party, lines }, books.createVoucherContext()));
}

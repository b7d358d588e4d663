import fc from 'fast-check';

import {
  addDays,
  type Business,
  type CollectionRecord,
  type Item,
  type Party,
  type PostedVoucher,
} from '../../src/domain';
import { buildBusiness, buildContext } from './builders';
import { numberVoucher } from './database';
import { createStepDraft, ITEMS, PARTIES, stepArbitrary } from './databaseHistorySteps';

export interface History {
  business: Business;
  items: Item[];
  parties: Party[];
  records: CollectionRecord[];
  /** Valid vouchers of every type, in sequence order. Their dates are in any order within `HISTORY_RANGE`. */
  vouchers: PostedVoucher[];
}

/** It spans the end of a financial year. */
export const HISTORY_RANGE = { from: '2026-02-15', to: '2026-05-15' };

function buildHistory(steps): History {
  const vouchers = [];
  for (const step of steps) {
    const sequence = vouchers.length + 1;
    const seller =
      step.kind === 'sale' && step.targetIndex % 2 ? { createdBy: 'staff', createdByName: 'Counter 1' } : {};
    const context = buildContext({
      id: `v${sequence}`,
      date: addDays(HISTORY_RANGE.from, step.dayIndex),
      ...seller,
    });
    const draft = createStepDraft(context, step, vouchers);
    const countInSeries = (series) => vouchers.filter(({ number }) => number.startsWith(series)).length;
    if (draft) vouchers.push(numberVoucher(draft, sequence, countInSeries));
  }
  const records = [
    ...ITEMS.map((record) => ({ collection: 'items', record })),
    ...PARTIES.map((record) => ({ collection: 'parties', record })),
  ];
  return { business: buildBusiness(), items: ITEMS, parties: PARTIES, records, vouchers };
}

export const historyArbitrary: fc.Arbitrary<History> = fc
  .array(stepArbitrary, { maxLength: 50, size: 'max' })
  .map(buildHistory);

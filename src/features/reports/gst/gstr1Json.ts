import groupBy from 'lodash/groupBy';

import type { DocumentRate, DocumentSection, IssuedSeries, Task } from '../../../database/reports';
import {
  addMonths,
  formatFinalNumber,
  getMonthRange,
  type CalendarDate,
  type DateRange,
  type TaxAmounts,
} from '../../../domain';
import type { Gstr1 } from './gstr1';
import type { HsnRow } from './hsn';

const MAX_DESCRIPTION_LENGTH = 30;
const DOCUMENT_NUMBERS = { sale: 1, creditNote: 5 } as const;

const toRupees = (paise: number) => paise / 100;
const toPortalDate = (date: CalendarDate) => date.split('-').reverse().join('-');

/**
 * Returns the return period, "MMYYYY", of a range that is one month or one quarter, or null for
 * any other range. A period that is still running may end `today`.
 */
export function getReturnPeriod({ from, to }: DateRange, today: CalendarDate): string | null {
  const lastMonth = getMonthRange(to);
  const endsQuarter = Number(to.slice(5, 7)) % 3 === 0;
  const startsPeriod = from === lastMonth.from || (endsQuarter && from === addMonths(lastMonth.from, -2));
  const endsPeriod = to === lastMonth.to || to >= today;
  return startsPeriod && endsPeriod ? to.slice(5, 7) + to.slice(0, 4) : null;
}

function toTaxFields(row: TaxAmounts & { gstRateBps: number }, sign = 1) {
  return {
    rt: row.gstRateBps / 100,
    txval: toRupees(sign * row.taxablePaise),
    iamt: toRupees(sign * row.igstPaise),
    camt: toRupees(sign * row.cgstPaise),
    samt: toRupees(sign * row.sgstPaise),
    csamt: 0,
  };
}

/** `rates` are the rows of the document that `header` is the first row of. */
function toDocument(section: DocumentSection, header: DocumentRate, rates: DocumentRate[]) {
  const isNote = section === 'cdnr' || section === 'cdnur';
  const isRegistered = section === 'b2b' || section === 'cdnr';
  const itms = rates.map((rate, index) => {
    // The portal takes the amounts of a note unsigned.
    const { camt, samt, ...interStateFields } = toTaxFields(rate, isNote ? -1 : 1);
    return { num: index + 1, itm_det: isRegistered ? { ...interStateFields, camt, samt } : interStateFields };
  });
  const date = toPortalDate(header.date);
  return {
    ...(section === 'cdnur' && { typ: 'B2CL' }),
    ...(isNote ? { ntty: 'C', nt_num: header.number, nt_dt: date } : { inum: header.number, idt: date }),
    val: toRupees(header.totalPaise),
    ...(section !== 'b2cl' && { pos: header.placeOfSupply }),
    ...(isRegistered && { rchrg: 'N', inv_typ: 'R' }),
    itms,
  };
}

/** Returns the section's documents, grouped by the buyer's GSTIN or else by place of supply. */
function* groupDocuments(gstr1: Gstr1, section: DocumentSection): Task<[string, object[]][]> {
  const ratesByDocument = Object.values(groupBy(gstr1.documents[section], (rate) => rate.voucherId));
  const groups = new Map<string, object[]>();
  for (const [doneCount, rates] of ratesByDocument.entries()) {
    const [header] = rates;
    if (!header) continue;
    const key = header.partyGstin || header.placeOfSupply;
    const documents = groups.get(key) ?? [];
    documents.push(toDocument(section, header, rates));
    groups.set(key, documents);
    yield { doneCount, totalCount: ratesByDocument.length };
  }
  return [...groups];
}

function toHsnEntry(row: HsnRow, index: number) {
  return {
    num: index + 1,
    hsn_sc: row.hsn,
    desc: [...row.description].slice(0, MAX_DESCRIPTION_LENGTH).join(''),
    uqc: row.uqc,
    // The portal takes two decimals.
    qty: Math.round(row.qtyMilli / 10) / 100,
    ...toTaxFields(row),
  };
}

function toSeriesEntry(row: IssuedSeries, index: number) {
  return {
    num: index + 1,
    from: formatFinalNumber(row.series, row.firstCounter),
    to: formatFinalNumber(row.series, row.lastCounter),
    totnum: row.issuedCount,
    cancel: row.cancelledCount,
    net_issue: row.issuedCount - row.cancelledCount,
  };
}

const omitEmpty = <Entry>(entries: Entry[]) => (entries.length > 0 ? entries : undefined);

/** Returns the return in the shape of the GST portal's upload file. Empty sections are undefined. */
export function* createGstr1Json(gstr1: Gstr1, gstin: string, returnPeriod: string): Task<object> {
  const nil = omitEmpty(
    gstr1.nil.map(({ supplyType, amountsPaise }) => ({
      sply_ty: supplyType,
      nil_amt: toRupees(amountsPaise.nil),
      expt_amt: toRupees(amountsPaise.exempt),
      ngsup_amt: toRupees(amountsPaise.nonGst),
    })),
  );
  const hsn = {
    hsn_b2b: omitEmpty(gstr1.hsn.b2b.map(toHsnEntry)),
    hsn_b2c: omitEmpty(gstr1.hsn.b2c.map(toHsnEntry)),
  };
  const issued = omitEmpty(
    Object.entries(DOCUMENT_NUMBERS)
      .map(([type, doc_num]) => ({
        doc_num,
        docs: gstr1.series.filter((row) => row.type === type).map(toSeriesEntry),
      }))
      .filter(({ docs }) => docs.length > 0),
  );
  return {
    gstin,
    fp: returnPeriod,
    b2b: omitEmpty((yield* groupDocuments(gstr1, 'b2b')).map(([ctin, inv]) => ({ ctin, inv }))),
    b2cl: omitEmpty((yield* groupDocuments(gstr1, 'b2cl')).map(([pos, inv]) => ({ pos, inv }))),
    b2cs: omitEmpty(
      gstr1.b2cs.map((row) => ({
        sply_ty: row.isInterState ? 'INTER' : 'INTRA',
        typ: 'OE',
        pos: row.placeOfSupply,
        ...toTaxFields(row),
      })),
    ),
    cdnr: omitEmpty((yield* groupDocuments(gstr1, 'cdnr')).map(([ctin, nt]) => ({ ctin, nt }))),
    cdnur: omitEmpty((yield* groupDocuments(gstr1, 'cdnur')).flatMap(([, notes]) => notes)),
    nil: nil && { inv: nil },
    hsn: (hsn.hsn_b2b ?? hsn.hsn_b2c) && hsn,
    doc_issue: issued && { doc_det: issued },
  };
}

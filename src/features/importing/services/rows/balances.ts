import { negate, parsePaise, type PartyType } from '../../../../domain';
import type { Side } from '../../../accounts/services/balances';
import { createKeywordLookup } from '../keywords';
import { createKeywordParser, parseAmount, type CellParser, type RowReader } from './cells';

interface WrittenBalance {
  /** Negative when written with a minus sign or in brackets. */
  paise: number;
  side?: Side;
}

const findSide = createKeywordLookup<Side>([
  ['debit', 'dr, debit, to collect, to receive, receivable, receive, लेना, लेना है, नामे'],
  ['credit', 'cr, credit, to pay, payable, pay, देना, देना है, जमा'],
]);
const parseSide = createKeywordParser(findSide, 'importing.problems.balanceSide');

const SIDE_MARKER = /^(dr|cr)\.?\s*|\(?(dr|cr)\.?\)?$/i;
/** "-500", "₹ -500", "(500)" or "500-". The "/-" of "500/-" is not a sign. */
const NEGATIVE_AMOUNT = /^(?:₹|rs\.?|inr)?\s*(?:[-−](.+)|\((.+)\)|(.*\d)-)$/i;

export const parseBalance: CellParser<WrittenBalance> = (text) => {
  const marker = SIDE_MARKER.exec(text);
  const signedText = text.replace(SIDE_MARKER, '').trim();
  if (signedText === '') return { error: 'validation.amount' };
  const magnitudeText = NEGATIVE_AMOUNT.exec(signedText)?.slice(1).find(Boolean);
  const result = parseAmount(magnitudeText ?? signedText);
  if ('error' in result) return result;

  const paise = parsePaise(result.value);
  const side = marker ? findSide(marker[1] ?? marker[2] ?? '') : undefined;
  return { value: { paise: magnitudeText ? negate(paise) : paise, side } };
};

const applySide = (paise: number, side: Side) => (side === 'debit' ? paise : negate(paise));

/** `columnSide` is the side that the column or another cell gives. It must agree with the amount's own. */
function readSignedPaise(
  reader: RowReader,
  field: 'balance' | 'debitBalance' | 'creditBalance',
  { columnSide, defaultSide }: { columnSide?: Side; defaultSide: Side },
): number {
  const balance = reader.readCell(field, parseBalance);
  if (!balance || balance.paise === 0) return 0;
  const side = balance.side ?? columnSide;
  if (side && (balance.paise < 0 || side !== (columnSide ?? side))) {
    reader.addProblem(field, 'importing.problems.ambiguousBalance');
  }
  return applySide(balance.paise, side ?? defaultSide);
}

/** Returns the row's opening balance. A debit, which the party owes the shop, is positive. */
export function readOpeningBalance(
  reader: RowReader,
  type: PartyType,
  isSupplierCreditNegative: boolean,
): number {
  const defaultSide = type === 'supplier' && !isSupplierCreditNegative ? 'credit' : 'debit';
  if (reader.getText('balance') !== '') {
    return readSignedPaise(reader, 'balance', {
      columnSide: reader.readCell('balanceSide', parseSide),
      defaultSide,
    });
  }
  return (
    readSignedPaise(reader, 'debitBalance', { columnSide: 'debit', defaultSide }) +
    readSignedPaise(reader, 'creditBalance', { columnSide: 'credit', defaultSide })
  );
}

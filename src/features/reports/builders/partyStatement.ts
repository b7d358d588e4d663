import { getAccountTotals, getRecord, type LedgerEntry } from '../../../database';
import { countLedgerEntries, readLedgerPages } from '../../../database/reports';
import { canViewParty, formatRupees, isBounce, joinDetails, type Party } from '../../../domain';
import type { ReportContent, ReportNotice } from '../model';
import type { ReportContext } from './context';
import { createPagedTable, defineColumn } from './tables';
import { decorateVoucherRow } from './voucherTables';

/** The opening balance has no voucher. */
type StatementLine = Partial<LedgerEntry> & Pick<LedgerEntry, 'balancePaise'>;

function getEntryLabelKey(voucher: StatementLine['voucher']) {
  if (!voucher) return 'reports.statement.broughtForward';
  if (isBounce(voucher)) return 'vouchers.bouncedCheque';
  const { type } = voucher;
  // "Money in" and "Money out" would read backwards to the party.
  return type === 'receipt' || type === 'payment'
    ? (`reports.statement.${type}` as const)
    : (`common.voucherTypes.${type}` as const);
}

/** Names both sides, because the party reads the statement too. */
function describeBalance({ t, business }: ReportContext, party: Party, balancePaise: number): ReportNotice {
  if (balancePaise === 0) return { tone: 'success', message: t('reports.statement.settled') };
  const [debtor, creditor] = balancePaise > 0 ? [party, business] : [business, party];
  const names = {
    debtor: debtor.name,
    creditor: creditor.name,
    amount: formatRupees(Math.abs(balancePaise)),
  };
  return { tone: 'primary', message: t('reports.statement.owes', names) };
}

export function buildPartyStatement(context: ReportContext): ReportContent {
  const { database, range, t, partyId = '' } = context;
  const party = getRecord(database, 'parties', partyId);
  if (!party || !canViewParty(context.member.role, party)) {
    return { tables: [], emptyMessage: t('reports.empty.party') };
  }
  const totals = getAccountTotals(database, partyId, range);
  const entryCount = countLedgerEntries(database, partyId, range);

  const createColumn = defineColumn<StatementLine>;
  const columns = [
    createColumn(t('common.date'), 'date', 'caption', (line) => line.voucher?.date ?? range.from),
    createColumn(t('reports.columns.particulars'), 'text', 'title', ({ voucher }) =>
      t(getEntryLabelKey(voucher)),
    ),
    createColumn(t('reports.columns.number'), 'text', 'caption', (line) => line.voucher?.number ?? null),
    createColumn(
      t(`reports.statement.debit.${party.type}`),
      'amount',
      'primary',
      (line) => line.debitPaise ?? null,
    ),
    createColumn(
      t(`reports.statement.credit.${party.type}`),
      'amount',
      'primary',
      (line) => line.creditPaise ?? null,
    ),
    createColumn(t('reports.columns.balance'), 'balance', 'primary', (line) => line.balancePaise),
  ];
  function* readPages(): Generator<StatementLine[]> {
    yield [{ balancePaise: totals.openingPaise }];
    yield* readLedgerPages(database, partyId, range, totals.openingPaise);
  }

  const total = {
    cells: [null, t('common.total'), null, totals.debitPaise, totals.creditPaise, totals.closingPaise],
  };
  return {
    subject: joinDetails(party.name, party.gstin),
    tables: [
      createPagedTable(
        {
          id: 'entries',
          title: '',
          columns,
          decorateRow: ({ voucher }) => (voucher ? decorateVoucherRow(context, voucher) : {}),
        },
        { rowCount: entryCount + 1, readPages, total },
      ),
    ],
    conclusion: describeBalance(context, party, totals.closingPaise),
    emptyMessage: entryCount === 0 && totals.openingPaise === 0 ? t('reports.empty.entries') : undefined,
  };
}

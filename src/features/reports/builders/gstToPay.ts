import partition from 'lodash/partition';
import sum from 'lodash/sum';

import {
  listSales,
  sumGstPurchases,
  sumSupplies,
  type SupplyTotals,
  type Task,
} from '../../../database/reports';
import {
  FULL_PERCENT_BPS,
  getStateTaxLabel,
  multiplyByRatio,
  sumTaxAmounts,
  sumTaxes,
  type TaxAmounts,
} from '../../../domain';
import { groupSupplies } from '../gst/gstr1';
import { calculateSetOff, TAX_HEADS, type HeadAmounts, type SetOff, type TaxHead } from '../gst/setOff';
import type { ReportContent, ReportTable } from '../model';
import { getGstPeriod, type ReportContext } from './context';
import { createAttentionNotices, runFilingChecks } from './gstAttention';
import { createAmountTable, createTable, defineColumn, type AmountLine } from './tables';
import { defineTaxColumns, formatPlaceOfSupply } from './taxColumns';

type TaxLine = TaxAmounts & { label: string };

const SALES_TARGET = { kind: 'report', name: 'sales-register' } as const;
const PURCHASES_TARGET = { kind: 'report', name: 'purchase-register' } as const;
const COMPOSITION_RATES_BPS = { trader: 100, restaurant: 500, services: 600 } as const;

const toHeads = (tax: TaxAmounts): HeadAmounts => ({
  igst: tax.igstPaise,
  cgst: tax.cgstPaise,
  sgst: tax.sgstPaise,
});
const sumHeads = (amounts: HeadAmounts) => sum(Object.values(amounts));

function createTaxTable(
  context: ReportContext,
  id: 'outward' | 'interState' | 'inward',
  lines: TaxLine[],
): ReportTable {
  const { t } = context;
  const columns = [
    defineColumn<TaxLine>(t('reports.columns.description'), 'text', 'title', (line) => line.label),
    ...defineTaxColumns(context),
  ];
  const decorateRow = () => ({ target: id === 'inward' ? PURCHASES_TARGET : SALES_TARGET });
  return createTable({ id, title: t(`reports.gstr3b.${id}`), columns, decorateRow }, lines);
}

function listOutwardLines({ t }: ReportContext, supplies: SupplyTotals[]): TaxLine[] {
  const getKind = ({ section, zeroRateKind }: SupplyTotals) => {
    if (section !== 'nil') return 'taxable';
    return zeroRateKind === 'nonGst' ? 'nonGst' : 'exempt';
  };
  return (['taxable', 'exempt', 'nonGst'] as const).map((kind) => ({
    label: t(`reports.gstr3b.${kind}Sales`),
    ...sumTaxAmounts(supplies.filter((supply) => getKind(supply) === kind)),
  }));
}

function listInterStateLines({ t }: ReportContext, supplies: SupplyTotals[]): TaxLine[] {
  const unregistered = supplies.filter((row) => row.isInterState && !row.hasGstin && row.section !== 'nil');
  return groupSupplies(unregistered, ['placeOfSupply']).map((row) => ({
    ...row,
    label: formatPlaceOfSupply(row.placeOfSupply, t),
  }));
}

function createPaymentTable({ t, business }: ReportContext, setOff: SetOff): ReportTable {
  const headLabels = { igst: 'IGST', cgst: 'CGST', sgst: getStateTaxLabel(business.stateCode) };
  const sumCredit = (head: TaxHead) =>
    sum(TAX_HEADS.map((creditHead) => setOff.paidByCredit[creditHead][head]));
  const createColumn = defineColumn<TaxHead>;
  const columns = [
    createColumn(t('reports.gstr3b.tax'), 'text', 'title', (head) => headLabels[head]),
    createColumn(
      t('reports.gstr3b.due'),
      'amount',
      'primary',
      (head) => sumCredit(head) + setOff.cashPaise[head],
    ),
    ...TAX_HEADS.map((creditHead) =>
      createColumn(
        t('reports.gstr3b.paidByCredit', { tax: headLabels[creditHead] }),
        'amount',
        'detail',
        (head) => setOff.paidByCredit[creditHead][head],
      ),
    ),
    createColumn(t('reports.gstr3b.cash'), 'amount', 'primary', (head) => setOff.cashPaise[head]),
    createColumn(
      t('reports.gstr3b.creditLeft'),
      'amount',
      'detail',
      (head) => setOff.unusedCreditPaise[head],
    ),
  ];
  const labels = {
    id: 'payment',
    title: t('reports.gstr3b.payment'),
    description: t('reports.gstr3b.order'),
  };
  return createTable({ ...labels, columns }, TAX_HEADS, t('common.total'));
}

function* buildGstr3b(context: ReportContext): Task<ReportContent> {
  const { database, t } = context;
  const supplies = yield* sumSupplies(database, getGstPeriod(context));
  const purchases = yield* sumGstPurchases(database, getGstPeriod(context));
  const checks = yield* runFilingChecks(context);

  const [zeroRated, taxed] = partition(purchases, (row) => row.isZeroRated);
  const [claimed, unclaimed] = partition(taxed, (row) => row.claimsInputCredit);
  const output = sumTaxAmounts(supplies);
  const credit = sumTaxAmounts(claimed);
  const setOff = calculateSetOff(toHeads(output), toHeads(credit));
  const inwardLines = [
    { label: t('reports.gstr3b.claimedPurchases'), ...credit },
    { label: t('reports.gstr3b.unclaimedPurchases'), ...sumTaxAmounts(unclaimed) },
    { label: t('reports.gstr3b.exemptPurchases'), ...sumTaxAmounts(zeroRated) },
  ];
  return {
    figures: [
      { label: t('reports.gstr3b.toPay'), paise: sumHeads(setOff.cashPaise), tone: 'primary' },
      { label: t('reports.gstr3b.outputTax'), paise: sumTaxes(output) },
      { label: t('reports.gstr3b.inputCredit'), paise: sumTaxes(credit) },
    ],
    notices: createAttentionNotices(context, checks),
    tables: [
      createPaymentTable(context, setOff),
      createTaxTable(context, 'outward', listOutwardLines(context, supplies)),
      createTaxTable(context, 'interState', listInterStateLines(context, supplies)),
      createTaxTable(context, 'inward', inwardLines),
    ],
    conclusion: { tone: 'primary', message: t('reports.gstr3b.asPerBooks') },
    emptyMessage: supplies.length === 0 && purchases.length === 0 ? t('reports.empty.gst') : undefined,
  };
}

/** A composition business pays a flat rate on its turnover. The profile does not store which rate applies. */
function* buildCompositionTax({ database, range, t }: ReportContext): Task<ReportContent> {
  const sales = yield* listSales(database, range, { userId: null });
  const turnoverPaise = sales.totals.taxablePaise;
  const lines: AmountLine[] = (['trader', 'restaurant', 'services'] as const).map((kind) => ({
    label: t(`reports.composition.${kind}`),
    paise: multiplyByRatio(Math.max(turnoverPaise, 0), COMPOSITION_RATES_BPS[kind], FULL_PERCENT_BPS),
    target: SALES_TARGET,
  }));
  const labels = {
    id: 'composition',
    title: t('reports.composition.title'),
    amount: t('reports.gstr3b.tax'),
    description: t('reports.composition.description'),
  };
  return {
    figures: [{ label: t('reports.composition.turnover'), paise: turnoverPaise }],
    tables: [createAmountTable(labels, lines)],
    emptyMessage: sales.voucherCount === 0 ? t('reports.empty.sales') : undefined,
  };
}

export function buildGstToPay(context: ReportContext): Task<ReportContent> {
  return context.business.registration === 'composition'
    ? buildCompositionTax(context)
    : buildGstr3b(context);
}

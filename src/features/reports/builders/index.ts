import memoize from 'lodash/memoize';

import type { Task } from '../../../database/reports';
import { type DateRange } from '../../../domain';
import type { TFunction, TranslationKey } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import type { Report, ReportContent, ReportName } from '../model';
import type { ReportContext } from './context';
import { buildDayBook } from './dayBook';
import { buildDayClose } from './dayClose';
import { buildDuesByAge } from './duesByAge';
import { buildBalanceSheet, buildProfitAndLoss } from './financialStatements';
import { buildGstAttention } from './gstAttention';
import { buildGstr1 } from './gstr1';
import { buildGstToPay } from './gstToPay';
import { buildHsnSummary } from './hsnSummary';
import { buildPartyStatement } from './partyStatement';
import { buildPurchaseRegister, buildSalesRegister } from './registers';
import { buildSalesExecutives } from './salesExecutives';
import { buildStockSummary } from './stockSummary';
import { buildTrialBalance } from './trialBalance';

export type { ReportContext, ReportParameters } from './context';

const BUILDERS: Record<ReportName, (context: ReportContext) => ReportContent | Task<ReportContent>> = {
  'day-book': buildDayBook,
  'day-close': buildDayClose,
  'sales-executives': buildSalesExecutives,
  'stock-summary': buildStockSummary,
  'party-statement': buildPartyStatement,
  'dues-by-age': buildDuesByAge,
  'trial-balance': buildTrialBalance,
  'profit-and-loss': buildProfitAndLoss,
  'balance-sheet': buildBalanceSheet,
  'gstr-1': buildGstr1,
  'gst-to-pay': buildGstToPay,
  'hsn-summary': buildHsnSummary,
  'sales-register': buildSalesRegister,
  'purchase-register': buildPurchaseRegister,
  'gst-attention': buildGstAttention,
};

/** These reports show the position at the end of the range. */
const POSITION_REPORTS: readonly ReportName[] = ['dues-by-age', 'balance-sheet'];

export function formatPeriod(name: ReportName, range: DateRange, t: TFunction): string {
  const dates = { from: formatLocalizedDate(range.from, t), to: formatLocalizedDate(range.to, t) };
  if (POSITION_REPORTS.includes(name)) return t('reports.asOn', { date: dates.to });
  return range.from === range.to ? dates.to : t('common.ranges.span', dates);
}

/** A long table repeats a few labels in every row, and i18next is slow to look one up. */
function memoizeLabels(t: TFunction): TFunction {
  const getLabel = memoize((key: TranslationKey) => t(key));
  const translate = (...parameters: Parameters<TFunction>) =>
    parameters.length > 1 ? t(...parameters) : getLabel(parameters[0] as TranslationKey);
  return translate as TFunction;
}

/** Computes the report's totals. Long tables read their rows later, on demand. */
export function* buildReport(name: ReportName, context: ReportContext): Task<Report> {
  const { range, t } = context;
  const result = BUILDERS[name]({ ...context, t: memoizeLabels(t) });
  const content = 'tables' in result ? result : yield* result;
  return { ...content, name, title: t(`reports.names.${name}`), range, period: formatPeriod(name, range, t) };
}

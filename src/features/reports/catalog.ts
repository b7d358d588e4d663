import type { IconName } from '../../components';
import { hasPermission, type Registration, type Role } from '../../domain';
import type { Tone } from '../../theme';
import type { RangePreset } from '../dateRange';
import { isReportApplicable, STAFF_REPORTS } from './access';
import type { ReportName } from './model';

interface RangeOptions {
  initial: RangePreset;
  presets: readonly RangePreset[];
}

const DAILY: RangeOptions = { initial: 'today', presets: ['today', 'yesterday', 'thisMonth'] };
const MONTHLY: RangeOptions = { initial: 'thisMonth', presets: ['today', 'thisMonth', 'thisYear'] };
const YEARLY: RangeOptions = { ...MONTHLY, initial: 'thisYear' };
const TAX_PERIOD: RangeOptions = { initial: 'thisMonth', presets: ['thisMonth', 'lastMonth'] };

export const REPORT_OPTIONS: Record<ReportName, RangeOptions & { icon: IconName }> = {
  'day-book': { ...DAILY, icon: 'book-outline' },
  'day-close': { ...DAILY, presets: ['today', 'yesterday'], icon: 'cash-outline' },
  'sales-executives': { ...MONTHLY, icon: 'podium-outline' },
  'stock-summary': { ...MONTHLY, icon: 'cube-outline' },
  'party-statement': { ...YEARLY, icon: 'people-outline' },
  'dues-by-age': { initial: 'today', presets: ['today', 'lastMonth', 'lastYear'], icon: 'time-outline' },
  'trial-balance': { ...YEARLY, icon: 'git-compare-outline' },
  'profit-and-loss': { ...YEARLY, icon: 'trending-up-outline' },
  'balance-sheet': { initial: 'thisYear', presets: ['thisYear', 'lastYear'], icon: 'layers-outline' },
  'gstr-1': { ...TAX_PERIOD, icon: 'document-text-outline' },
  'gst-to-pay': { ...TAX_PERIOD, icon: 'calculator-outline' },
  'hsn-summary': { ...TAX_PERIOD, icon: 'list-outline' },
  'sales-register': { ...MONTHLY, icon: 'receipt-outline' },
  'purchase-register': { ...MONTHLY, icon: 'cart-outline' },
  'gst-attention': { ...TAX_PERIOD, icon: 'shield-checkmark-outline' },
};

export interface ReportGroup {
  id: 'daily' | 'stockAndParties' | 'accounts' | 'gst' | 'registers' | 'own';
  tone: Tone;
  names: readonly ReportName[];
}

const COMMON_GROUPS: ReportGroup[] = [
  { id: 'daily', tone: 'primary', names: ['day-book', 'day-close', 'sales-executives'] },
  { id: 'stockAndParties', tone: 'warning', names: ['stock-summary', 'party-statement', 'dues-by-age'] },
  { id: 'accounts', tone: 'success', names: ['trial-balance', 'profit-and-loss', 'balance-sheet'] },
];

export const TAX_REPORTS: ReportName[] = [
  'gstr-1',
  'gst-to-pay',
  'hsn-summary',
  'sales-register',
  'purchase-register',
  'gst-attention',
];

/** Returns the tiles of the Reports tab. */
export function listReportGroups(role: Role, registration: Registration): ReportGroup[] {
  if (!hasPermission(role, 'viewBooks')) return [{ id: 'own', tone: 'primary', names: STAFF_REPORTS }];
  const names = TAX_REPORTS.filter((name) => isReportApplicable(registration, name));
  return [
    ...COMMON_GROUPS,
    { id: registration === 'unregistered' ? 'registers' : 'gst', tone: 'accent', names },
  ];
}

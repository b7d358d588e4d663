import { hasPermission, type Member, type Registration, type Role } from '../../domain';
import type { ReportName } from './model';

export const STAFF_REPORTS: readonly ReportName[] = ['day-close', 'sales-executives', 'sales-register'];

const REQUIRED_REGISTRATIONS: Partial<Record<ReportName, readonly Registration[]>> = {
  'gstr-1': ['regular'],
  'hsn-summary': ['regular'],
  'gst-attention': ['regular'],
  'gst-to-pay': ['regular', 'composition'],
};

export function canOpenReport(role: Role, name: ReportName): boolean {
  return hasPermission(role, 'viewBooks') || STAFF_REPORTS.includes(name);
}

export function isReportApplicable(registration: Registration, name: ReportName): boolean {
  return REQUIRED_REGISTRATIONS[name]?.includes(registration) ?? true;
}

/** Returns the only user whose figures `member` may see, or null when they may see everyone's. */
export function getVisibleUserId(member: Member): string | null {
  return hasPermission(member.role, 'viewBooks') ? null : member.userId;
}

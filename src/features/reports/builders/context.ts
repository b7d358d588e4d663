import type { Database } from '../../../database';
import type { GstPeriod } from '../../../database/reports';
import type { Account, Business, DateRange, Member } from '../../../domain';
import type { TFunction } from '../../../i18n';

export interface ReportParameters {
  range: DateRange;
  /** For the Party Statement. */
  partyId?: string;
  /** Narrows the sales register. */
  sellerId?: string;
  /** For Day close. */
  countedCashPaise?: number;
}

export interface ReportContext extends ReportParameters {
  database: Database;
  business: Business;
  /** The user who reads the report. */
  member: Member;
  members: Member[];
  t: TFunction;
  getAccountName(account: Account): string;
}

export function getGstPeriod({ range, business }: ReportContext): GstPeriod {
  return { ...range, gstin: business.gstin };
}

/** `savedName` is the name that the user had on their vouchers. */
export function getUserName({ members }: ReportContext, userId: string, savedName = ''): string {
  return members.find((member) => member.userId === userId)?.displayName ?? savedName;
}

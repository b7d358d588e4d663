import type { PartyRow } from '../../../database';
import { countDaysBetween, type CalendarDate } from '../../../domain';
import { i18n } from '../../../i18n';
import { formatShortDate } from '../../../i18n/formatting';

/** Returns the status line of a party: overdue, due, in advance, or its last bill. */
export function getPartyStatus(row: PartyRow, today: CalendarDate): { text: string; isOverdue: boolean } {
  const { party, balancePaise, earliestDueDate, lastBillDate } = row;
  if (earliestDueDate !== null && earliestDueDate < today) {
    const count = countDaysBetween(earliestDueDate, today);
    return { text: i18n.t('parties.status.overdue', { count }), isOverdue: true };
  }

  function getText(): string {
    if (earliestDueDate === today) return i18n.t('parties.status.dueToday');
    if (earliestDueDate)
      return i18n.t('parties.status.dueOn', { date: formatShortDate(earliestDueDate, today) });
    if (party.type === 'customer' ? balancePaise < 0 : balancePaise > 0)
      return i18n.t('parties.status.advance');
    if (lastBillDate)
      return i18n.t('parties.status.lastBill', { date: formatShortDate(lastBillDate, today) });
    return i18n.t('parties.status.noBills');
  }
  return { text: getText(), isOverdue: false };
}

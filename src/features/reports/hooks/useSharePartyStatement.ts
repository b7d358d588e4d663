import { getRecord } from '../../../database';
import { canViewParty, type DateRange } from '../../../domain';
import { i18n } from '../../../i18n';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { useBooks } from '../../session';
import { useReportExport } from './useReportExport';

/** Returns a function that sends a party its statement as a PDF. Staff may send it to customers. */
export function useSharePartyStatement(): (partyId: string, range: DateRange) => Promise<void> {
  const books = useBooks();
  const { preparePdf } = useReportExport();
  const { sharePdf } = useSharePdf();

  return async function sharePartyStatement(partyId, range) {
    const { business, member } = books.store.getState();
    const party = getRecord(books.database, 'parties', partyId);
    if (!party || !canViewParty(member.role, party)) return;

    const pdf = await preparePdf('party-statement', { partyId, range });
    if (!pdf) return;
    const { report, html, fileName } = pdf;
    const introduction = i18n.t('reports.statement.message', {
      business: business.name,
      period: report.period,
    });
    const message = [introduction, report.conclusion?.message].join(' ');
    await sharePdf({ fileName, html, message, recipient: party });
  };
}

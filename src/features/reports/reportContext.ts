import { i18n } from '../../i18n';
import type { Books } from '../../sync/types';
import { getAccountName } from '../accounts/services/accountNames';
import type { ReportContext, ReportParameters } from './builders';

export function createReportContext(books: Books, parameters: ReportParameters): ReportContext {
  const { business, member, members } = books.store.getState();
  return { ...parameters, database: books.database, business, member, members, t: i18n.t, getAccountName };
}

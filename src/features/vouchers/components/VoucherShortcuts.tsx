import { router } from 'expo-router';

import { Avatar, IconTile, ListRow, RowGroup } from '../../../components';
import type { VoucherDetail } from '../../../database';
import { joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useCounterpartyName } from '../hooks/useCounterpartyName';

/** Links to the party or account, and to the printed copy when `hasPrintedCopy`. */
export function VoucherShortcuts({
  detail,
  hasPrintedCopy,
}: {
  detail: VoucherDetail;
  hasPrintedCopy: boolean;
}) {
  const { t } = useTranslation();
  const { id, type, party, accountId } = detail.voucher;
  const name = useCounterpartyName(detail.summary);
  const accountRoute = accountId === null ? null : routes.account(accountId);
  const ledgerRoute = party ? routes.party(party.id) : accountRoute;
  if (!name && !hasPrintedCopy) return null;
  return (
    <RowGroup>
      {name !== '' && (
        <ListRow
          title={name}
          subtitle={
            party ? joinDetails(t(`common.partyTypes.${party.type}`), party.gstin || party.phone) : ''
          }
          leading={accountId ? <IconTile name="book-outline" /> : <Avatar name={party ? name : ''} />}
          onPress={ledgerRoute ? () => router.push(ledgerRoute) : undefined}
        />
      )}
      {hasPrintedCopy && (
        <ListRow
          title={t(type === 'sale' ? 'vouchers.detail.viewInvoice' : 'vouchers.detail.viewNote')}
          leading={<IconTile name="document-text-outline" />}
          onPress={() => router.push(routes.invoice(id))}
        />
      )}
    </RowGroup>
  );
}

import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';

import { AmountText, ListRow, Section, Text } from '../../../components';
import { getAccount, getRecord } from '../../../database';
import type { Database } from '../../../database/types';
import type { Posting } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { getAccountName } from '../../accounts/services/accountNames';
import { getBalanceSide, getNormalSide, getSideLabel, type Side } from '../../accounts/services/balances';
import { routes } from '../../routes';
import { useQuery } from '../../session';
import { LineGroup } from './LineGroup';

/** The stored name of the posting's account or party, and the side on which its balance grows. */
function getLedgerDetails(
  database: Database,
  { accountId, partyType }: Posting,
): { name: string; normalSide: Side } {
  if (partyType) {
    const name = getRecord(database, 'parties', accountId)?.name ?? '';
    return { name, normalSide: partyType === 'customer' ? 'debit' : 'credit' };
  }
  const account = getAccount(database, accountId)?.account;
  return { name: account?.name ?? '', normalSide: getNormalSide(account?.group ?? 'asset') };
}

function PostingRow({ posting }: { posting: Posting }) {
  const { t } = useTranslation();
  const { accountId, partyType, debitPaise, creditPaise } = posting;
  const { name, normalSide } = useQuery(getLedgerDetails, posting);
  const netPaise = debitPaise - creditPaise;
  const change = getBalanceSide(netPaise) === normalSide ? 'added' : 'reduced';
  return (
    <ListRow
      title={getAccountName({ id: accountId, name })}
      trailing={
        <>
          <AmountText format="rupeesWithPaise" paise={debitPaise + creditPaise} />
          <Text variant="caption" color="textSecondary">
            {`${t(`vouchers.ledger.${change}`)} (${getSideLabel(netPaise)})`}
          </Text>
        </>
      }
      onPress={() => router.push(partyType ? routes.party(accountId) : routes.account(accountId))}
    />
  );
}

/** The double entry, debits first. Each row opens its ledger. */
export function VoucherPostings({ postings }: { postings: Posting[] }) {
  const { t } = useTranslation();
  if (postings.length === 0) return null;
  return (
    <Section title={t('vouchers.detail.postings')}>
      <LineGroup
        lines={sortBy(postings, (posting) => posting.debitPaise === 0)}
        renderLine={(posting, index) => <PostingRow key={index} posting={posting} />}
      />
    </Section>
  );
}

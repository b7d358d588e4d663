import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';

import { AmountText, ListRow, Row, Section, Text } from '../../../components';
import { getRecord } from '../../../database';
import type { Database } from '../../../database/types';
import type { Posting } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { getAccountName } from '../../accounts/services/accountNames';
import { getSideLabel } from '../../accounts/services/balances';
import { routes } from '../../routes';
import { useQuery } from '../../session';
import { LineGroup } from './LineGroup';

function getStoredName(database: Database, { accountId, partyType }: Posting): string {
  return getRecord(database, partyType ? 'parties' : 'accounts', accountId)?.name ?? '';
}

function PostingRow({ posting }: { posting: Posting }) {
  const { accountId, partyType, debitPaise, creditPaise } = posting;
  const name = useQuery(getStoredName, posting);
  return (
    <ListRow
      title={getAccountName({ id: accountId, name })}
      trailing={
        <Row align="baseline">
          <AmountText variant="labelStrong" format="rupeesWithPaise" paise={debitPaise + creditPaise} />
          <Text variant="captionStrong" color={debitPaise > 0 ? 'primaryText' : 'accent'}>
            {getSideLabel(debitPaise - creditPaise)}
          </Text>
        </Row>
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

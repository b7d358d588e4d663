import { useState } from 'react';

import { Button, Header, Screen, ScrollBody, Section } from '../../../components';
import type { Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBooksState, useBusiness } from '../../session';
import { HeldVouchersNotice } from '../components/HeldVouchersNotice';
import { RejectedChangeCard } from '../components/RejectedChangeCard';
import { SyncSummaryCard } from '../components/SyncSummaryCard';
import { UnpostedVoucherSheet } from '../components/UnpostedVoucherSheet';
import { useRejectedChangeActions } from '../hooks/useRejectedChangeActions';

const PAGE_SIZE = 20;

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const business = useBusiness();
  const rejectedChanges = useBooksState((state) => state.rejectedChanges);
  const actions = useRejectedChangeActions();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openVoucher, setOpenVoucher] = useState<Voucher | null>(null);

  return (
    <Screen header={<Header title={t('settings.sync.title')} subtitle={business.name} />}>
      <ScrollBody>
        <SyncSummaryCard />
        <HeldVouchersNotice />
        {rejectedChanges.length > 0 && (
          <Section title={t('settings.sync.notSynced')}>
            {rejectedChanges.slice(0, limit).map((rejected) => (
              <RejectedChangeCard
                key={rejected.key}
                rejected={rejected}
                actions={actions}
                onOpenVoucher={setOpenVoucher}
              />
            ))}
            {rejectedChanges.length > limit && (
              <Button
                variant="text"
                label={t('vouchers.detail.showMore', { count: rejectedChanges.length - limit })}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </Section>
        )}
      </ScrollBody>
      {openVoucher && <UnpostedVoucherSheet voucher={openVoucher} onClose={() => setOpenVoucher(null)} />}
    </Screen>
  );
}

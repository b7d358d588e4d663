import { useLocalSearchParams } from 'expo-router';

import { AmountText, Column, Header, Notice, Row, Screen, ScrollBody } from '../../../components';
import { getVoucherSummary } from '../../../database';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useWindowClass } from '../../../theme';
import { NotFoundScreen, usePermission, useQuery } from '../../session';
import { VoucherActionsButton } from '../../vouchers/components/VoucherActions';
import { DocumentActions } from '../components/DocumentActions';
import { DocumentPreview } from '../components/DocumentPreview';
import { NextBillButton } from '../components/NextBillButton';
import { ProofsCard } from '../components/ProofsCard';
import { StatusNotice } from '../components/StatusNotice';
import { isPrintableVoucher } from '../services/model/voucherDocument';

export function InvoiceScreen() {
  const { t } = useTranslation();
  const { id, justSaved, changePaise } = useLocalSearchParams<{
    id: string;
    justSaved?: string;
    changePaise?: string;
  }>();
  const { isShort } = useWindowClass();
  const canSell = usePermission('sell');
  const voucher = useQuery(getVoucherSummary, String(id));
  if (!voucher || voucher.isRedacted || !isPrintableVoucher(voucher)) return <NotFoundScreen />;

  const source = { voucherId: voucher.id };
  const isJustSaved = justSaved === 'true';
  const hasChange = Number.isSafeInteger(Number(changePaise)) && Number(changePaise) > 0;
  const isSale = voucher.type === 'sale';
  const partyName = voucher.partyName || t(isSale ? 'common.walkIn' : `common.voucherTypes.${voucher.type}`);
  const nextBillButton = isSale && canSell && <NextBillButton acceptsKeys={isJustSaved} />;

  return (
    <Screen
      key={voucher.id}
      header={
        <Header
          title={voucher.number}
          subtitle={`${formatLocalizedDate(voucher.date)} · ${partyName}`}
          actions={<VoucherActionsButton voucherId={voucher.id} />}
        />
      }
      footer={
        <>
          <Row align="stretch">
            <Column fills gap="sm">
              <DocumentActions source={source} isNewSale={isSale && isJustSaved} />
            </Column>
            {isShort && nextBillButton}
          </Row>
          {!isShort && nextBillButton}
        </>
      }
    >
      <ScrollBody>
        <StatusNotice voucher={voucher} isJustSaved={isJustSaved} />
        {hasChange && (
          <Notice
            icon="cash-outline"
            message={t('billing.payment.change')}
            trailing={<AmountText paise={Number(changePaise)} variant="title" color="primaryText" />}
          />
        )}
        <DocumentPreview source={source} />
        <ProofsCard voucherId={voucher.id} />
      </ScrollBody>
    </Screen>
  );
}

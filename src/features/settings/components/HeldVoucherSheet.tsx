import { Button, confirmAction, Row } from '../../../components';
import type { Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBusiness } from '../../session';
import { describeVoucher } from '../services/changeDescriptions';
import { useServerCall } from '../hooks/useServerCall';
import { ServerNotice } from './ServerNotice';
import { UnpostedVoucherSheet } from './UnpostedVoucherSheet';

export function HeldVoucherSheet({ voucher, onClose }: { voucher: Voucher; onClose: () => void }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const businessId = useBusiness().id;
  const { callServer, canCall, errorMessage, setErrorMessage } = useServerCall();

  /** The toast follows the result, because another of the owner's devices may have decided first. */
  async function resolveVoucher(action: 'post' | 'discard') {
    const response = await callServer('resolveRejectedVoucher', {
      businessId,
      voucherId: voucher.id,
      action,
    });
    if (!response) return;
    const { result } = response;
    if (result?.status === 'refused') return setErrorMessage(t(`voucherErrors.${result.code}`));
    const postedKey = action === 'post' ? 'settings.held.posted' : 'settings.held.alreadyPosted';
    feedback.showToast(
      result?.status === 'posted' ? t(postedKey, { number: result.number }) : t('settings.held.discarded'),
    );
    onClose();
  }

  async function discardVoucher() {
    const isConfirmed = await confirmAction({
      title: t('settings.changes.discardTitle', { title: describeVoucher(voucher).title }),
      message: t('settings.held.discardMessage'),
      confirmLabel: t('settings.changes.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await resolveVoucher('discard');
  }

  return (
    <UnpostedVoucherSheet voucher={voucher} onClose={onClose}>
      <ServerNotice errorMessage={errorMessage} />
      <Row align="stretch">
        <Button
          fills
          variant="danger"
          label={t('settings.changes.discard')}
          isDisabled={!canCall}
          onPress={discardVoucher}
        />
        <Button
          fills
          label={t('settings.held.post')}
          isDisabled={!canCall}
          onPress={() => resolveVoucher('post')}
        />
      </Row>
    </UnpostedVoucherSheet>
  );
}

import { StyleSheet } from 'react-native';

import { AmountText, Button, Column, IconTile, ListRow, Notice, Row, RowGroup } from '../../../components';
import { joinDetails, type Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import type { RejectedChange } from '../../../sync/types';
import { spacing } from '../../../theme';
import { useBooks, useMember } from '../../session';
import { describeChange, describeRefusal } from '../services/changeDescriptions';
import { canRetry, getCorrection } from '../services/corrections';
import { formatTimestamp } from '../services/timeText';
import type { RejectedChangeActions } from '../hooks/useRejectedChangeActions';

interface RejectedChangeCardProps {
  rejected: RejectedChange;
  actions: RejectedChangeActions;
  onOpenVoucher: (voucher: Voucher) => void;
}

export function RejectedChangeCard({ rejected, actions, onOpenVoucher }: RejectedChangeCardProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const { role } = useMember();
  const { change, reason, savedAt } = rejected;
  const { title, detail, icon } = describeChange(change);
  const correction = getCorrection(books.database, role, rejected);
  const voucher = change.kind === 'voucher' ? change.voucher : null;

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={joinDetails(detail, formatTimestamp(savedAt, books.getToday()))}
        leading={<IconTile {...icon} />}
        trailing={voucher && <AmountText paise={voucher.totals.totalPaise} />}
        onPress={voucher ? () => onOpenVoucher(voucher) : undefined}
      />
      <Column gap="sm" style={styles.body}>
        <Notice
          tone={reason === 'awaitingOwner' ? 'warning' : 'danger'}
          message={describeRefusal(rejected)}
        />
        {correction && (
          <Button
            isCompact
            label={t(`settings.changes.${correction.kind}`)}
            onPress={() => actions.correctChange(rejected, correction)}
          />
        )}
        <Row align="stretch">
          {canRetry(reason) && (
            <Button
              isCompact
              fills
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => actions.retryChange(rejected)}
            />
          )}
          <Button
            isCompact
            fills
            variant="text"
            icon="trash-outline"
            label={t('settings.changes.discard')}
            onPress={() => actions.discardChange(rejected)}
          />
        </Row>
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.md } });

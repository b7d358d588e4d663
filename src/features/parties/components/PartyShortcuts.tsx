import { useState } from 'react';

import { Button, Icon, Row, Sheet, Text, Touchable, type IconName } from '../../../components';
import type { PartyRow } from '../../../database';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { createStylesHook, radius, spacing } from '../../../theme';
import { DateRangeChips, formatRange, type DateRangeState } from '../../dateRange';
import { useShareText } from '../../documents/hooks/useShareText';
import { useSharePartyStatement } from '../../reports/hooks/useSharePartyStatement';
import { useBusiness, useIsHistoryComplete, usePermission } from '../../session';
import { createReminderText } from '../services/reminder';

interface ShortcutProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => unknown;
}

function Shortcut({ label, icon, isDisabled, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.shortcut}>
      <Icon name={icon} size={20} color="onHeader" />
      <Text variant="captionStrong" color="onHeader" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface StatementSheetProps {
  partyId: string;
  dateRange: DateRangeState;
  onClose: () => void;
}

function StatementSheet({ partyId, dateRange, onClose }: StatementSheetProps) {
  const { t } = useTranslation();
  const sharePartyStatement = useSharePartyStatement();

  async function shareStatement() {
    await sharePartyStatement(partyId, dateRange.range);
    onClose();
  }

  return (
    <Sheet title={t('parties.detail.sendStatement')} onClose={onClose}>
      <DateRangeChips state={dateRange} presets={['thisMonth', 'lastMonth', 'thisYear']} />
      <Text color="textSecondary">
        {t('parties.detail.statementHint', { range: formatRange(dateRange.range) })}
      </Text>
      <Button icon="share-social-outline" label={t('parties.detail.sharePdf')} onPress={shareStatement} />
    </Sheet>
  );
}

/** Send reminder, Send statement and Call, for the party's header. */
export function PartyShortcuts({ row, dateRange }: { row: PartyRow; dateRange: DateRangeState }) {
  const { t } = useTranslation();
  const { links, feedback } = useServices();
  const { party, balancePaise } = row;
  const business = useBusiness();
  const shareText = useShareText();
  const canRemind = usePermission('sell') && (party.type === 'customer' || balancePaise > 0);
  // A partial history would put a wrong amount in front of the party.
  const isHistoryComplete = useIsHistoryComplete();
  const [isStatementOpen, setIsStatementOpen] = useState(false);

  async function callParty() {
    const isOpened = await links.openUrl(`tel:${encodeURIComponent(party.phone)}`);
    if (!isOpened) feedback.showToast(t('parties.detail.callFailed'));
  }

  return (
    <Row align="stretch">
      {canRemind && (
        <Shortcut
          label={t('parties.detail.sendReminder')}
          icon="logo-whatsapp"
          isDisabled={balancePaise <= 0 || !isHistoryComplete}
          onPress={() =>
            shareText({ message: createReminderText(business, party.name, balancePaise), phone: party.phone })
          }
        />
      )}
      <Shortcut
        label={t('parties.detail.sendStatement')}
        icon="document-text-outline"
        isDisabled={!isHistoryComplete}
        onPress={() => setIsStatementOpen(true)}
      />
      {party.phone !== '' && (
        <Shortcut label={t('parties.detail.call')} icon="call-outline" onPress={callParty} />
      )}
      {isStatementOpen && (
        <StatementSheet partyId={party.id} dateRange={dateRange} onClose={() => setIsStatementOpen(false)} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.headerInset,
  },
}));

import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import {
  Button,
  Card,
  ChipGroup,
  Column,
  IconButton,
  PressableInput,
  Row,
  TextField,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { AccountPickerSheet } from '../../accounts/components/AccountPickerSheet';
import { getAccountName } from '../../accounts/services/accountNames';
import { PartyPickerSheet } from '../../parties/components/PartyPickerSheet';
import type { JournalTarget, JournalValues } from '../services/journalForm';

function TargetPicker({ onPick, onClose }: { onPick: (target: JournalTarget) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [showsParties, setShowsParties] = useState(false);
  if (showsParties) {
    return (
      <PartyPickerSheet
        onPick={(party) => party && onPick({ id: party.id, type: party.type, name: party.name })}
        onClose={onClose}
      />
    );
  }
  return (
    <AccountPickerSheet
      header={
        <Button
          isCompact
          variant="secondary"
          icon="people-outline"
          label={t('vouchers.journal.pickParty')}
          onPress={() => setShowsParties(true)}
        />
      }
      onPick={(account) => onPick({ id: account.id, name: getAccountName(account) })}
      onClose={onClose}
    />
  );
}

interface JournalLineCardProps {
  control: Control<JournalValues>;
  index: number;
  /** Undefined for a line that cannot be removed. */
  onRemove?: () => void;
}

export function JournalLineCard({ control, index, onRemove }: JournalLineCardProps) {
  const { t } = useTranslation();
  const target = useController({ control, name: `lines.${index}.target` });
  const side = useController({ control, name: `lines.${index}.side` });
  const [isPicking, setIsPicking] = useState(false);
  const number = index + 1;
  return (
    <Card>
      <Row>
        <Column fills>
          <ChipGroup
            options={(['debit', 'credit'] as const).map((value) => ({
              value,
              label: t(`vouchers.${value}`),
            }))}
            value={side.field.value}
            onChange={side.field.onChange}
          />
        </Column>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={t('vouchers.journal.remove', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Row gap="md" align="flex-start">
        <PressableInput
          fills
          label={t('vouchers.journal.account', { number })}
          text={target.field.value?.name ?? ''}
          error={target.fieldState.error?.message}
          onPress={() => setIsPicking(true)}
        />
        <TextField
          fills
          control={control}
          name={`lines.${index}.amount`}
          kind="amount"
          label={t('vouchers.journal.amount', { number })}
        />
      </Row>
      {isPicking && <TargetPicker onPick={target.field.onChange} onClose={() => setIsPicking(false)} />}
    </Card>
  );
}

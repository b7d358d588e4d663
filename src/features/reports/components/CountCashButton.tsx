import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { Button, FormSheet, TextField } from '../../../components';
import { amountRule, formatDecimal, parsePaise, REQUIRED_MESSAGE, SCALE } from '../../../domain';
import { useTranslation } from '../../../i18n';

const countSchema = object({ amount: amountRule.required(REQUIRED_MESSAGE) });

interface CountCashProps {
  countedCashPaise: number | undefined;
  onSave: (paise: number) => Promise<void>;
}

function CountCashSheet({ countedCashPaise, onSave, onClose }: CountCashProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(countSchema),
    defaultValues: {
      amount: countedCashPaise === undefined ? '' : formatDecimal(countedCashPaise, SCALE.paise),
    },
  });
  const saveCount = handleSubmit(({ amount }) =>
    onSave(parsePaise(amount)).then(onClose, () => setError('amount', { message: 'common.saveFailed' })),
  );
  return (
    <FormSheet
      title={t('reports.dayClose.count')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveCount} />}
    >
      <TextField
        autoFocus
        control={control}
        name="amount"
        kind="amount"
        label={t('reports.dayClose.countedCash')}
        hint={t('reports.dayClose.countHint')}
        onSubmitEditing={() => void saveCount()}
      />
    </FormSheet>
  );
}

export function CountCashButton(props: CountCashProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isCounted = props.countedCashPaise !== undefined;
  return (
    <>
      <Button
        icon="calculator-outline"
        variant={isCounted ? 'secondary' : 'primary'}
        label={t(isCounted ? 'reports.dayClose.countAgain' : 'reports.dayClose.count')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CountCashSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

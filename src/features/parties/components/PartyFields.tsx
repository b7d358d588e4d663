import { useWatch } from 'react-hook-form';

import { listStateOptions, Notice, SelectField, TextField } from '../../../components';
import { getGstinStateCode, hasValidGstinChecksum } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { OpeningBalanceFields } from '../../accounts/components/OpeningBalanceFields';
import { usePermission } from '../../session';
import { isUnusualGstin } from '../services/partySchema';
import type { PartyForm } from '../hooks/usePartyForm';

export function EmailField({ form }: { form: PartyForm }) {
  const { t } = useTranslation();
  return (
    <TextField control={form.control} name="email" kind="email" isOptional label={t('parties.form.email')} />
  );
}

export function TaxFields({ form: { control, setValue } }: { form: PartyForm }) {
  const { t } = useTranslation();
  const gstin = useWatch({ control, name: 'gstin' });

  function fillState(text: string) {
    if (hasValidGstinChecksum(text)) setValue('stateCode', getGstinStateCode(text), { shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="gstin"
        kind="code"
        isOptional
        label={t('parties.form.gstin')}
        onChangeText={fillState}
      />
      {isUnusualGstin(gstin) && <Notice tone="warning" message={t('parties.form.unusualGstin')} />}
      <SelectField
        control={control}
        name="stateCode"
        label={t('common.state')}
        options={[{ value: '', label: t('parties.form.sameState') }, ...listStateOptions()]}
      />
      <TextField control={control} name="address" multiline isOptional label={t('parties.form.address')} />
    </>
  );
}

export function KhataFields({ form: { control } }: { form: PartyForm }) {
  const { t } = useTranslation();
  const canSetOpeningBalance = usePermission('manage');
  return (
    <>
      {canSetOpeningBalance && (
        <OpeningBalanceFields
          control={control}
          texts={{
            hint: t('parties.form.openingHint'),
            side: t('parties.form.openingSide'),
            debit: t('parties.form.theyOwe'),
            credit: t('parties.form.youOwe'),
          }}
        />
      )}
      <TextField
        control={control}
        name="creditDays"
        isLast
        kind="digits"
        isOptional
        label={t('parties.form.creditDays')}
        hint={t('parties.form.creditDaysHint')}
      />
    </>
  );
}

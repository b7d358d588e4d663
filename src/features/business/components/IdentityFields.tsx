import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ChipsField, listStateOptions, SelectField, TextField } from '../../../components';
import { getGstinStateCode, isValidGstin } from '../../../domain';
import { useTranslation } from '../../../i18n';
import type { ProfileValues } from '../services/profileForm';

/** The fields that the first bill needs. */
export function IdentityFields({ form }: { form: UseFormReturn<ProfileValues> }) {
  const { t } = useTranslation();
  const { control } = form;
  const hasGstin = useWatch({ control, name: 'gstin' }).trim() !== '';
  const scheme = useWatch({ control, name: 'scheme' });
  const isComposition = hasGstin && scheme === 'composition';

  function fillStateFromGstin(gstin: string) {
    if (isValidGstin(gstin)) form.setValue('stateCode', getGstinStateCode(gstin), { shouldValidate: true });
  }

  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('business.name')} />
      <TextField
        control={control}
        name="gstin"
        kind="code"
        label={t('business.gstin')}
        hint={t('business.gstinHint')}
        isOptional
        onChangeText={fillStateFromGstin}
      />
      <SelectField
        control={control}
        name="stateCode"
        label={t('common.state')}
        options={listStateOptions()}
      />
      {hasGstin && (
        <ChipsField
          control={control}
          name="scheme"
          label={t('business.scheme')}
          options={(['regular', 'composition'] as const).map((value) => ({
            value,
            label: t(`business.schemes.${value}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="address"
        label={t('business.address')}
        hint={t('business.addressHint')}
        isOptional
        multiline
      />
      {!isComposition && (
        <ChipsField
          control={control}
          name="pricesIncludeGst"
          label={t('business.pricesIncludeGst')}
          options={[
            { value: false, label: t('business.pricesExclude') },
            { value: true, label: t('business.pricesInclude') },
          ]}
        />
      )}
    </>
  );
}

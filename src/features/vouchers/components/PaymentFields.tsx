import { useWatch, type Control } from 'react-hook-form';

import { ChipsField, DateField, Row, TextField } from '../../../components';
import { PAYMENT_METHODS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { hasReference, type PaymentValues } from '../services/paymentFields';

/** The payment method, and the cheque details or reference that it needs. */
export function PaymentFields<Values extends PaymentValues>(props: {
  control: Control<Values>;
  label: string;
}) {
  const { t } = useTranslation();
  // Control is invariant in its values, although this component uses only the fields of PaymentValues.
  const control = props.control as unknown as Control<PaymentValues>;
  const method = useWatch({ control, name: 'method' });
  return (
    <>
      <ChipsField
        isCompact
        control={control}
        name="method"
        label={props.label}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
      />
      {method === 'cheque' && (
        <Row gap="md" align="flex-start">
          <TextField
            fills
            control={control}
            name="chequeNo"
            kind="digits"
            label={t('vouchers.fields.chequeNo')}
          />
          <DateField fills control={control} name="chequeDate" label={t('vouchers.fields.chequeDate')} />
        </Row>
      )}
      {hasReference(method) && (
        <TextField
          control={control}
          name="reference"
          kind="code"
          isOptional
          label={t('vouchers.fields.reference')}
        />
      )}
    </>
  );
}

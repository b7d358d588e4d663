import { Disclosure, FormFooter, FormSheet } from '../../../components';
import type { Party, PartyType } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { usePartyForm } from '../hooks/usePartyForm';
import { ContactFields } from './ContactFields';
import { EmailField, KhataFields, TaxFields } from './PartyFields';

interface PartyFormSheetProps {
  type: PartyType;
  initialText: string;
  onSaved: (party: Party) => void;
  onClose: () => void;
}

/** Adds a party without leaving the bill or voucher. */
export function PartyFormSheet({ onClose, ...options }: PartyFormSheetProps) {
  const { t } = useTranslation();
  const { form, submitForm, errorMessage } = usePartyForm(options);
  const hasDetailError = Object.keys(form.formState.errors).some(
    (name) => name !== 'name' && name !== 'phone',
  );
  return (
    <FormSheet
      title={t(`parties.new.${options.type}`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<FormFooter errorMessage={errorMessage} label={t('common.save')} onPress={submitForm} />}
    >
      <ContactFields form={form} />
      <Disclosure label={t('common.moreDetails')} isForcedOpen={hasDetailError}>
        <TaxFields form={form} />
        <EmailField form={form} />
        <KhataFields form={form} />
      </Disclosure>
    </FormSheet>
  );
}

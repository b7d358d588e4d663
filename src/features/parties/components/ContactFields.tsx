import { useState } from 'react';

import { Button, IconButton, Notice, TextField } from '../../../components';
import { normalizeMobileNumber } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { PartyForm } from '../hooks/usePartyForm';

/** The name and mobile number, typed or picked from the phone's contacts. */
export function ContactFields({ form }: { form: PartyForm }) {
  const { t } = useTranslation();
  const { contacts, links, feedback } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function pickContact() {
    const contact = await contacts.pickContact();
    setIsDenied(contact.status === 'denied');
    if (contact.status !== 'picked') return;

    const phone = contact.phones.map(normalizeMobileNumber).find(Boolean) ?? contact.phones[0];
    const options = { shouldDirty: true, shouldValidate: true };
    if (contact.name && !form.getValues('name').trim()) form.setValue('name', contact.name, options);
    if (phone) form.setValue('phone', phone, options);
    if (contact.email && !form.getValues('email')) form.setValue('email', contact.email, options);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('parties.form.name')}
        suffix={
          <IconButton
            icon="person-circle-outline"
            color="primaryText"
            label={t('parties.form.pickContact')}
            onPress={() => pickContact().catch(() => feedback.showToast(t('parties.form.contactsFailed')))}
          />
        }
      />
      {isDenied && (
        <>
          <Notice tone="warning" message={t('parties.form.contactsDenied')} />
          <Button
            isCompact
            variant="text"
            label={t('common.openSettings')}
            onPress={() => links.openSystemSettings()}
          />
        </>
      )}
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        isOptional
        label={t('parties.form.phone')}
        hint={t('parties.form.phoneHint')}
      />
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';

import {
  Card,
  FormFooter,
  goBack,
  Header,
  Screen,
  ScrollBody,
  Section,
  useLeaveGuard,
} from '../../../components';
import { canEditRecord, type Party, type PartyType } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { NotAllowedScreen, NotFoundScreen, requirePermission, useMember, usePermission } from '../../session';
import { ContactFields } from '../components/ContactFields';
import { EmailField, KhataFields, TaxFields } from '../components/PartyFields';
import { usePartyForm } from '../hooks/usePartyForm';
import { useVisibleParty } from '../hooks/useVisibleParty';

function PartyEditor({ type, party, initialText }: { type: PartyType; party?: Party; initialText?: string }) {
  const { t } = useTranslation();
  const { form, submitForm, errorMessage } = usePartyForm({ type, party, initialText, onSaved: leaveScreen });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function leaveScreen() {
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      header={<Header title={t(party ? `parties.edit.${type}` : `parties.new.${type}`)} />}
      footer={<FormFooter errorMessage={errorMessage} label={t('common.save')} onPress={submitForm} />}
    >
      <ScrollBody>
        <Section title={t('parties.form.contactSection')}>
          <Card>
            <ContactFields form={form} />
            <EmailField form={form} />
          </Card>
        </Section>
        <Section title={t('parties.form.khataSection')}>
          <Card>
            <KhataFields form={form} />
          </Card>
        </Section>
        <Section title={t('parties.form.taxSection')}>
          <Card>
            <TaxFields form={form} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function PartyEditorRoute() {
  const { id, type, name = '' } = useLocalSearchParams<{ id?: string; type?: string; name?: string }>();
  const member = useMember();
  const canAddSuppliers = usePermission('manage');
  const party = useVisibleParty(id)?.party;

  if (id === undefined) {
    if (type === 'supplier' && !canAddSuppliers) return <NotAllowedScreen />;
    return <PartyEditor type={type === 'supplier' ? type : 'customer'} initialText={String(name)} />;
  }
  if (!party) return <NotFoundScreen />;
  return canEditRecord(member, party) ? (
    <PartyEditor type={party.type} party={party} />
  ) : (
    <NotAllowedScreen />
  );
}

export const PartyEditorScreen = requirePermission('sell', PartyEditorRoute);

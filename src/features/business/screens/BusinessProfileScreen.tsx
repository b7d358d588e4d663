import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Card,
  confirmAction,
  FormFooter,
  goBack,
  Header,
  Screen,
  ScrollBody,
  Section,
  useLeaveGuard,
} from '../../../components';
import { getHighestCounters } from '../../../database';
import { getFirstCounter, hasSameRegistration, type BusinessProfile } from '../../../domain';
import { i18n, useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { LogoField } from '../../documents/components/LogoField';
import { useLogoDataUri } from '../../documents/hooks/useLogoDataUri';
import { saveLogo, type Logo } from '../../documents/services/attachments/logo';
import { getSaveErrorMessage, requirePermission, useBooks, useBusiness } from '../../session';
import { AccountingFields, ContactFields, NumberingFields } from '../components/detailFields';
import { IdentityFields } from '../components/IdentityFields';
import { profileSchema, toProfileEdit, toProfileValues } from '../services/profileForm';

/** Resolves with true when the change has no effect on items or GST reports, or the user accepts it. */
async function confirmRegistrationChange(current: BusinessProfile, next: BusinessProfile): Promise<boolean> {
  const wasRegular = current.registration === 'regular';
  const involvesGstReturns = wasRegular || next.registration === 'regular';
  if (!involvesGstReturns || hasSameRegistration(current, next)) return true;
  return confirmAction({
    title: i18n.t('business.registrationChange.title'),
    message: i18n.t(`business.registrationChange.${wasRegular ? 'exportReturns' : 'checkRates'}`),
    confirmLabel: i18n.t('business.registrationChange.confirm'),
  });
}

function BusinessProfileForm() {
  const { t } = useTranslation();
  const services = useServices();
  const books = useBooks();
  const business = useBusiness();
  const today = books.getToday();
  const [saveError, setSaveError] = useState<string>();
  const [initialProfile] = useState(business);
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: toProfileValues(initialProfile),
  });
  const savedLogoUri = useLogoDataUri();
  const savedLogo = savedLogoUri ? { dataUri: savedLogoUri } : null;
  const [changedLogo, setChangedLogo] = useState<Logo | null>();
  const allowLeaving = useLeaveGuard(form.formState.isDirty || changedLogo !== undefined);

  function getSeriesState(series: string) {
    const { finalCounter, provisionalCounter } = getHighestCounters(books.database, series);
    const lastCounter = finalCounter || provisionalCounter;
    return {
      isUsed: lastCounter > 0,
      nextCounter: lastCounter > 0 ? lastCounter + 1 : getFirstCounter(series, business),
    };
  }

  const saveProfile = form.handleSubmit(async (values) => {
    const edit = toProfileEdit(values, initialProfile, books.getNow());
    if (!(await confirmRegistrationChange(business, { ...business, ...edit }))) return;
    try {
      await books.saveProfile(edit);
      if (changedLogo !== undefined) await saveLogo(services, books, changedLogo);
      services.feedback.showToast(t('common.saved'));
      allowLeaving();
      goBack();
    } catch (error) {
      setSaveError(getSaveErrorMessage(error));
    }
  });

  return (
    <Screen
      header={<Header title={t('business.profileTitle')} subtitle={t('business.profileSubtitle')} />}
      footer={<FormFooter errorMessage={saveError} label={t('common.save')} onPress={saveProfile} />}
    >
      <ScrollBody>
        <Card>
          <IdentityFields form={form} />
        </Card>
        <Section title={t('business.sections.contact')}>
          <Card>
            <LogoField
              value={changedLogo === undefined ? savedLogo : changedLogo}
              onChange={setChangedLogo}
            />
            <ContactFields control={form.control} />
          </Card>
        </Section>
        <Section title={t('business.sections.numbering')}>
          <Card>
            <NumberingFields control={form.control} today={today} getSeriesState={getSeriesState} />
          </Card>
        </Section>
        <Section title={t('business.sections.accounting')}>
          <Card>
            <AccountingFields control={form.control} today={today} />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

export const BusinessProfileScreen = requirePermission('manage', BusinessProfileForm);

import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Disclosure,
  FormFooter,
  Header,
  HeaderButton,
  Notice,
  Screen,
  ScrollBody,
} from '../../../components';
import { createDefaultProfile, getIndiaDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { LogoField } from '../../documents/components/LogoField';
import { saveLogo, type Logo } from '../../documents/services/attachments/logo';
import { useSession, useSessionState, useStableId } from '../../session';
import { DeleteAccountButton } from '../../settings/components/DeleteAccountButton';
import { useSignOut } from '../../settings/hooks/useSignOut';
import { SheetHost } from '../../shell/SheetHost';
import { ContactFields, NumberingFields } from '../components/detailFields';
import { IdentityFields } from '../components/IdentityFields';
import { InvitationNotices } from '../components/InvitationNotices';
import { profileSchema, toProfile, toProfileValues } from '../services/profileForm';

const BLANK_PROFILE = createDefaultProfile('', '');
const DETAIL_FIELDS = ['phone', 'upiId', 'bankDetails', 'terms', 'invoicePrefix', 'firstNumber'];

const getNewSeriesState = () => ({ nextCounter: 1, isUsed: false });

export function BusinessSetupScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const signOut = useSignOut();
  const sessionState = useSessionState();
  // A retry after a lost reply sends the same id, so it cannot create a second business.
  const businessId = useStableId();
  const [today] = useState(() => getIndiaDate(Date.now()));
  const [logo, setLogo] = useState<Logo | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: toProfileValues(BLANK_PROFILE),
  });

  const createBusiness = form.handleSubmit(async (values) => {
    setHasFailed(false);
    try {
      const profile = toProfile(values, BLANK_PROFILE, Date.now());
      await session.createBusiness({ businessId, profile, ownerName: t('common.roles.owner') });
    } catch {
      setHasFailed(true);
      return;
    }
    const state = session.store.getState();
    if (state.phase !== 'ready') return;
    await saveLogo(services, state.books, logo).catch(() =>
      services.feedback.showToast(t('business.errors.logo')),
    );
  });

  return (
    <SheetHost>
      <Screen
        header={
          <Header
            isRoot
            title={t('business.setupTitle')}
            subtitle={sessionState.phase === 'needsBusiness' ? sessionState.user.email : undefined}
            actions={<HeaderButton icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />}
          />
        }
        footer={
          <>
            <InvitationNotices />
            <FormFooter
              errorMessage={hasFailed ? t('common.serverUnreachable') : null}
              label={t('business.create')}
              onPress={createBusiness}
            />
          </>
        }
      >
        <ScrollBody>
          <IdentityFields form={form} />
          <Disclosure
            label={t('business.moreDetails')}
            isForcedOpen={DETAIL_FIELDS.some((name) => name in form.formState.errors)}
          >
            <LogoField value={logo} onChange={setLogo} />
            <NumberingFields control={form.control} today={today} getSeriesState={getNewSeriesState} />
            <ContactFields control={form.control} />
          </Disclosure>
          <Notice tone="neutral" icon="people-outline" message={t('business.staffHint')} />
          <DeleteAccountButton />
        </ScrollBody>
      </Screen>
    </SheetHost>
  );
}

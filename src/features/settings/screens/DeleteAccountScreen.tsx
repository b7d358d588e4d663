import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  Header,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  TextField,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useBusiness, useIsOnline, useMember } from '../../session';
import { ExportFirstCard } from '../components/ExportFirstCard';
import { ServerNotice } from '../components/ServerNotice';
import { deletionSchema } from '../services/forms';
import { confirmAccountDeletion, useAccountDeletion } from '../hooks/useAccountDeletion';
import { useMemberships } from '../hooks/useMemberships';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useMember();
  const openBusinessId = useBusiness().id;
  const isOnline = useIsOnline();
  const memberships = useMemberships();
  const owned = memberships.filter(({ role }) => role === 'owner');
  const [errorMessage, setErrorMessage] = useState('');
  const deleteAccount = useAccountDeletion(setErrorMessage);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(deletionSchema),
    values: { confirmations: owned.map(({ businessName }) => ({ businessName, typedName: '' })) },
  });

  const submitDeletion = handleSubmit(async ({ confirmations }) => {
    setErrorMessage('');
    if (confirmations.length === 0 && !(await confirmAccountDeletion(email))) return;
    await deleteAccount(confirmations.map(({ businessName }) => businessName));
  });

  return (
    <Screen
      header={<Header title={t('settings.deletion.title')} subtitle={email} />}
      footer={
        <>
          <ServerNotice errorMessage={errorMessage} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('settings.deletion.submit')}
            isDisabled={!isOnline}
            onPress={submitDeletion}
          />
        </>
      }
    >
      <ScrollBody>
        <Notice tone="danger" icon="warning" message={t('settings.deletion.warning')} />
        {owned.length > 0 && (
          <ExportFirstCard
            ownsOtherBusinesses={owned.some(({ businessId }) => businessId !== openBusinessId)}
          />
        )}
        <Section title={t('settings.deletion.consequences')}>
          <RowGroup>
            {memberships.map(({ businessId, businessName, role }) => (
              <ListRow
                key={businessId}
                title={businessName}
                subtitle={t(role === 'owner' ? 'settings.deletion.owned' : 'settings.deletion.joined')}
                leading={
                  <IconTile name="storefront-outline" tone={role === 'owner' ? 'danger' : 'neutral'} />
                }
              />
            ))}
            <ListRow
              title={t('settings.deletion.accountTitle')}
              subtitle={t('settings.deletion.account')}
              leading={<IconTile name="person-outline" tone="danger" />}
            />
          </RowGroup>
        </Section>
        {owned.map(({ businessId, businessName }, index) => (
          <TextField
            key={businessId}
            control={control}
            name={`confirmations.${index}.typedName`}
            kind="name"
            autoCorrect={false}
            label={t('settings.deletion.typeName', { name: businessName })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

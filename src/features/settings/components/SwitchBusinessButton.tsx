import { useState } from 'react';

import { Button } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useMemberships } from '../hooks/useMemberships';
import { SwitchBusinessSheet } from './SwitchBusinessSheet';

/** Leaves a business whose first sync is unfinished, and whose Settings are therefore out of reach. */
export function SwitchBusinessButton() {
  const { t } = useTranslation();
  const memberships = useMemberships();
  const [isSwitching, setIsSwitching] = useState(false);
  if (memberships.length < 2) return null;

  return (
    <>
      <Button
        variant="header"
        icon="swap-horizontal"
        label={t('settings.switching.title')}
        onPress={() => setIsSwitching(true)}
      />
      {isSwitching && <SwitchBusinessSheet onClose={() => setIsSwitching(false)} />}
    </>
  );
}

import type { ComponentType } from 'react';

import { EmptyState, Header, Screen, type IconName } from '../../components';
import type { Permission } from '../../domain';
import { useTranslation } from '../../i18n';
import { usePermission } from './contexts';

function UnavailableScreen({ reason, icon }: { reason: 'notFound' | 'notAllowed'; icon: IconName }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t(`common.${reason}.title`)} />}>
      <EmptyState icon={icon} tone="neutral" message={t(`common.${reason}.message`)} />
    </Screen>
  );
}

export const NotFoundScreen = () => <UnavailableScreen reason="notFound" icon="help-circle-outline" />;

export const NotAllowedScreen = () => <UnavailableScreen reason="notAllowed" icon="lock-closed-outline" />;

/** Guards a screen, so that a deep link cannot open it for a role without `permission`. */
export function requirePermission(permission: Permission, GuardedScreen: ComponentType): ComponentType {
  return function PermissionGuard() {
    return usePermission(permission) ? <GuardedScreen /> : <NotAllowedScreen />;
  };
}

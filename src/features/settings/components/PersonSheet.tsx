import type { ReactNode } from 'react';

import { Button, Sheet, Text, type ButtonProps } from '../../../components';
import type { InvitedRole } from '../../../domain';
import { RoleSummary } from './RoleSummary';
import { ServerNotice } from './ServerNotice';

interface PersonSheetProps {
  person: { displayName: string; email: string; role: InvitedRole };
  /** Shown below the e-mail address. */
  children?: ReactNode;
  /** The state of the `useServerCall` that the actions use. */
  serverCall: { canCall: boolean; errorMessage: string };
  actions: ButtonProps[];
  onClose: () => void;
}

/** A member or an invited person, with the owner's actions on them. */
export function PersonSheet({ person, children, serverCall, actions, onClose }: PersonSheetProps) {
  return (
    <Sheet title={person.displayName} onClose={onClose}>
      <Text color="textSecondary">{person.email}</Text>
      {children}
      <RoleSummary role={person.role} />
      <ServerNotice errorMessage={serverCall.errorMessage} />
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" isDisabled={!serverCall.canCall} {...action} />
      ))}
    </Sheet>
  );
}

import { useState } from 'react';

import { PressableInput, type FieldFrameProps } from '../../../components';
import type { Account, AccountGroup } from '../../../domain';
import { getAccountName } from '../services/accountNames';
import { AccountPickerSheet } from './AccountPickerSheet';

interface AccountInputProps extends FieldFrameProps {
  value: Account | null;
  groups: readonly AccountGroup[];
  isIncluded?: (account: Account) => boolean;
  onChange: (account: Account) => void;
}

export function AccountInput({ value, groups, isIncluded, onChange, ...frameProps }: AccountInputProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableInput
        {...frameProps}
        text={value ? getAccountName(value) : ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccountPickerSheet
          groups={groups}
          isIncluded={isIncluded}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

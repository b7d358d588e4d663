import { useState } from 'react';

import { PressableInput, type FieldFrameProps } from '../../../components';
import type { Party, PartyType } from '../../../domain';
import { PartyPickerSheet } from './PartyPickerSheet';

interface PartyInputProps extends FieldFrameProps {
  value: Party | null;
  /** The type that the picker shows first while `value` is null. */
  initialType: PartyType;
  onChange: (party: Party | null) => void;
}

export function PartyInput({ value, initialType, onChange, ...frameProps }: PartyInputProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableInput {...frameProps} text={value?.name ?? ''} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PartyPickerSheet
          initialType={value?.type ?? initialType}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

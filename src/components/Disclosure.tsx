import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  /** Keeps the content visible, for example while one of its fields has an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

/** Hides the rarely used part of a form until the user asks for it. */
export function Disclosure({ label, isForcedOpen, children }: DisclosureProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="labelStrong" color="primaryText">
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="primaryText" />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});

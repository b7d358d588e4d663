import { StyleSheet } from 'react-native';

import { radius, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  background = 'transparent',
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      hitSlop={4}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** A round icon button for the header gradient. */
export function HeaderButton(props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>) {
  return <IconButton color="onHeader" background="headerControl" {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

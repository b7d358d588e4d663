import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';

import { radius, TONES, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'accent', 'warning', 'success'];

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

/** Initials on a circle whose colour depends on `name`. Without a name it shows a person icon. */
export function Avatar({ name = '' }: { name?: string }) {
  const { colors } = useTheme();
  const toneIndex = sumBy([...name], (character) => character.charCodeAt(0)) % AVATAR_TONES.length;
  const { foreground, background } = TONES[AVATAR_TONES[toneIndex] ?? 'primary'];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors[background] }]}>
      {name ? (
        <Text variant="labelStrong" color={foreground} maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person" size={20} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

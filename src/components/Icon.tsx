import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { TONES, useTheme, type ColorName, type Tone } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 22,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** Gives the default tile the radius of a control. */
const TILE_RADIUS_RATIO = 0.3;

/** An icon on a tinted square. */
export function IconTile({
  name,
  tone = 'primary',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * TILE_RADIUS_RATIO,
          backgroundColor: colors[TONES[tone].background],
        },
      ]}
    >
      <Icon name={name} size={size / 2} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

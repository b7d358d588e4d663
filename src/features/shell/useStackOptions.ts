import { useTheme } from '../../theme';

export function useStackOptions() {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}

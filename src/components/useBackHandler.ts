import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android back calls `onBack` instead of leaving the screen. The handler enabled last takes precedence. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [isEnabled]);
}

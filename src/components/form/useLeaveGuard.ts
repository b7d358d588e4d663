import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before the user leaves a form that has unsaved changes.
 * Call the returned function after saving and before navigating away.
 */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}

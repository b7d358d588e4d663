import { Sheet, type SheetProps } from '../Sheet';
import type { SheetCloseProps } from '../SheetFrame';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns the props that make a sheet ask before it closes while `isDirty` is true. */
export function useCloseGuard(isDirty: boolean, onClose: () => void): SheetCloseProps {
  const confirmDiscard = useConfirmDiscard();
  async function confirmClose() {
    if (await confirmDiscard()) onClose();
  }
  return { preventsDismissal: isDirty, onClose: isDirty ? () => void confirmClose() : onClose };
}

/** A sheet that asks before the user closes it with unsaved changes. */
export function FormSheet({
  isDirty,
  onClose,
  ...props
}: Omit<SheetProps, 'preventsDismissal'> & { isDirty: boolean }) {
  const closeGuard = useCloseGuard(isDirty, onClose);
  return <Sheet {...props} {...closeGuard} />;
}

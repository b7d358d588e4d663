import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetStore = create(() => ({ openCount: 0 }));

function addToOpenCount(change: 1 | -1): void {
  useOpenSheetStore.setState(({ openCount }) => ({ openCount: openCount + change }));
}

/** Counts the calling sheet for `useHasOpenSheet` while `isOpen` is true. */
export function useRegisterSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [isOpen]);
}

export function useHasOpenSheet(): boolean {
  return useOpenSheetStore((state) => state.openCount > 0);
}

/** Keeps VoiceOver within a sheet and its backdrop. */
export function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** Hides `children` from TalkBack while a sheet covers them. Android has no modal flag for a view. */
export function ContentBehindSheets({ children }: PropsWithChildren) {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <View
      // Otherwise the native view would be created and removed with the flag, and its children moved.
      collapsable={false}
      importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' }, content: { flex: 1 } });

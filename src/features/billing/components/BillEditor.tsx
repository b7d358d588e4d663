import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Column, Header, Row, Screen, ScrollBody, SkeletonRows } from '../../../components';
import { createStylesHook, spacing, useWindowClass } from '../../../theme';
import type { EditorProps } from '../services/editor';
import { CartList } from './CartList';
import { CartTotals } from './CartTotals';
import { EditorHeader } from './EditorHeader';
import { EditorSheets } from './EditorSheets';
import { ItemTiles } from './ItemTiles';
import { ScanPanel } from './ScanPanel';
import { SearchResults } from './SearchResults';

const CART_PANE_WIDTH = 420;
const MIN_TILE_WIDTH = 150;
const WIDE_TILE_ROW_COUNT = 8;

interface BillEditorProps extends EditorProps {
  title: string;
  /** The buttons below the total. */
  actions: ReactNode;
  /** Called for Enter on an empty search, the keyboard's way to finish. */
  onSubmit: () => void;
  canHold?: boolean;
}

function TwoPanes({ editor, footer }: EditorProps & { footer: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const columnCount = Math.floor((width - CART_PANE_WIDTH - 2 * spacing.lg) / MIN_TILE_WIDTH);
  return (
    <Row fills gap="none" align="stretch">
      <Column fills>
        <ScanPanel editor={editor} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tiles}>
          <ItemTiles editor={editor} columnCount={columnCount} rowCount={WIDE_TILE_ROW_COUNT} />
        </ScrollView>
        <SearchResults editor={editor} />
      </Column>
      <View style={styles.cartPane}>
        <CartList editor={editor} />
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.paneFooter, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
        </KeyboardStickyView>
      </View>
    </Row>
  );
}

/** Above a phone's keyboard there is room for the search results or the footer, but not both. */
function EditorScreen({ editor, footer, ...screenProps }: EditorProps & ComponentProps<typeof Screen>) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hidesFooter = useStore(editor.viewStore, (state) => isKeyboardVisible && state.search !== '');
  return <Screen {...screenProps} footer={!hidesFooter && footer} />;
}

/** The screen that writes a sale, a purchase or an estimate. It does not subscribe to the cart itself. */
export function BillEditor({ editor, title, actions, onSubmit, canHold = true }: BillEditorProps) {
  const { isWide } = useWindowClass();
  const footer = (
    <>
      <CartTotals editor={editor} />
      {actions}
    </>
  );
  return (
    <EditorScreen
      editor={editor}
      header={<EditorHeader editor={editor} title={title} canHold={canHold} onSubmit={onSubmit} />}
      footer={!isWide && footer}
    >
      {isWide ? (
        <TwoPanes editor={editor} footer={footer} />
      ) : (
        <>
          <ScanPanel editor={editor} />
          <CartList editor={editor} />
          <SearchResults editor={editor} />
        </>
      )}
      <EditorSheets editor={editor} />
    </EditorScreen>
  );
}

export function LoadingEditor({ title }: { title: string }) {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <SkeletonRows rowCount={3} />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { padding: spacing.lg },
  cartPane: { width: CART_PANE_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.border },
  paneFooter: {
    gap: spacing.sm + 2,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

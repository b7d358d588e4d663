import { createStore, type StoreApi } from 'zustand';

import type { LineInput, PaymentMethod } from '../../../domain';
import type { CartKind } from './cart';
import type { CartStore } from './cartStore';

export type EditorSheet =
  | { name: 'party' | 'details' | 'discount' | 'heldCarts' | 'registration' }
  /** A null `lineKey` adds `input` as a new line. */
  | { name: 'line'; lineKey: number | null; input: LineInput; focusedField?: 'qty' | 'rate' }
  /** A null `method` starts with nothing paid. */
  | { name: 'payment'; method: PaymentMethod | null; focusesAmount?: boolean }
  | { name: 'unknownCode'; code: string }
  | { name: 'newItem'; initial: { name?: string; barcode?: string } };

interface ViewState {
  search: string;
  sheet: EditorSheet | null;
  isScanning: boolean;
  isSaving: boolean;
  /** Why the last save failed, as translated text. */
  saveError: string | null;
  /** The line to scroll to. A new object repeats the scroll. */
  revealedLine: { key: number } | null;
}

/**
 * The state of one editor screen. Each component subscribes to the part that it shows, so a
 * keystroke renders nothing else. It is passed as a prop, because sheets render outside the screen's contexts.
 */
export interface Editor {
  kind: CartKind;
  cartStore: CartStore;
  viewStore: StoreApi<ViewState>;
}

export interface EditorProps {
  editor: Editor;
}

export function createEditor(cartStore: CartStore): Editor {
  const viewStore = createStore<ViewState>(() => ({
    search: '',
    sheet: null,
    isScanning: false,
    isSaving: false,
    saveError: null,
    revealedLine: null,
  }));
  return { kind: cartStore.getState().cart.kind, cartStore, viewStore };
}

export function openSheet(editor: Editor, sheet: EditorSheet): void {
  editor.viewStore.setState({ sheet, saveError: null });
}

export function closeSheet(editor: Editor): void {
  editor.viewStore.setState({ sheet: null });
}

import { useEffect, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, SearchField } from '../../../components';
import { LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useWindowClass } from '../../../theme';
import { useCameraAccess } from '../../scanning/useCameraAccess';
import { useItemEntry } from '../hooks/useItemEntry';
import type { EditorProps } from '../services/editor';

/** Some scanners end a code with two line breaks. The second must not start the payment. */
const REPEATED_ENTER_MS = 150;

/** Hidden once the user has refused the camera. */
function ScanButton({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { canScan, requestAccess } = useCameraAccess();
  const isScanning = useStore(editor.viewStore, (state) => state.isScanning);

  async function toggleScanning() {
    if (!(await requestAccess())) return feedback.showToast(t('billing.scan.refused'));
    Keyboard.dismiss();
    editor.viewStore.setState({ isScanning: !isScanning, search: '' });
  }

  if (!canScan) return null;
  return (
    <IconButton
      icon="barcode-outline"
      color="primaryText"
      background={isScanning ? 'primaryContainer' : 'transparent'}
      label={t(isScanning ? 'billing.scan.stop' : 'billing.scan.start')}
      onPress={() => void toggleScanning()}
    />
  );
}

/** Enter adds the best match and keeps the focus. Enter on an empty field calls `onSubmitEmpty`. */
export function ItemSearchField({ editor, onSubmitEmpty }: EditorProps & { onSubmitEmpty: () => void }) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const { cartStore, viewStore } = editor;
  const { submitSearch } = useItemEntry(editor);
  const search = useStore(viewStore, (state) => state.search);
  const hasSheet = useStore(viewStore, (state) => state.sheet !== null);
  const inputRef = useRef<TextInput>(null);
  const lastEnterMsRef = useRef(0);

  // A keyboard or scanner types only into a focused field, but focus also opens a phone's keyboard.
  useEffect(() => {
    const expectsKeyboard = cartStore.getState().usesKeyboard ?? isWide;
    if (expectsKeyboard && !hasSheet && !viewStore.getState().isSaving) inputRef.current?.focus();
  }, [cartStore, viewStore, hasSheet, isWide]);

  function handleSubmit() {
    const isRepeated = Date.now() - lastEnterMsRef.current < REPEATED_ENTER_MS;
    // A scanner types faster than React renders, so `search` may lack the last characters.
    const text = viewStore.getState().search;
    if (text.trim() !== '') submitSearch(text);
    else if (!isRepeated) onSubmitEmpty();
    lastEnterMsRef.current = Date.now();
  }

  return (
    <SearchField
      ref={inputRef}
      value={search}
      placeholder={t('billing.search.placeholder')}
      maxLength={LIMITS.maxNameLength}
      returnKeyType="go"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => viewStore.setState({ search: text })}
      onSubmitEditing={handleSubmit}
      trailing={<ScanButton editor={editor} />}
    />
  );
}

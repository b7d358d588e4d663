import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { HardwareKeyInput, IconButton, SearchField, useBackHandler } from '../../../components';
import { LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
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
  const { feedback } = useServices();
  const { cartStore, viewStore } = editor;
  const { submitSearch } = useItemEntry(editor);
  const search = useStore(viewStore, (state) => state.search);
  const lines = useStore(cartStore, (state) => state.cart.lines);
  const isScanning = useStore(viewStore, (state) => state.isScanning);
  const isFocused = useIsFocused();
  const lastEnterMsRef = useRef(0);

  useBackHandler(
    () => viewStore.setState({ search: '', isScanning: false }),
    isFocused && (search !== '' || isScanning),
  );

  // A scan on the previous invoice may have opened this screen, with its second line break still to come.
  useEffect(() => {
    lastEnterMsRef.current = Date.now();
  }, []);

  // The input keeps the focus while a sheet opens and while the bill is saved.
  function acceptsKeys() {
    const { sheet, isSaving } = viewStore.getState();
    return sheet === null && !isSaving;
  }

  function handleChangeText(text: string) {
    if (acceptsKeys()) viewStore.setState({ search: text });
  }

  function handleSubmit() {
    if (!acceptsKeys()) return;
    const isRepeated = Date.now() - lastEnterMsRef.current < REPEATED_ENTER_MS;
    // A scanner types faster than React renders, so `search` may lack the last characters.
    const text = viewStore.getState().search;
    const isEmpty = text.trim() === '';
    if (isEmpty && isRepeated) return;
    if (isEmpty) onSubmitEmpty();
    else submitSearch(text);
    lastEnterMsRef.current = Date.now();
  }

  // The key input shows no caret, so the next scan would be appended unnoticed to text that matched nothing.
  function handleHardwareSubmit() {
    handleSubmit();
    const unmatchedText = viewStore.getState().search.trim();
    if (unmatchedText === '' || !acceptsKeys()) return;
    viewStore.setState({ search: '' });
    feedback.showToast(t('common.noResults', { search: unmatchedText }));
  }

  const inputProps = {
    value: search,
    maxLength: LIMITS.maxNameLength,
    onChangeText: handleChangeText,
    onSubmitEditing: handleSubmit,
  };
  return (
    <>
      <SearchField
        {...inputProps}
        placeholder={t('billing.search.placeholder')}
        returnKeyType="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={<ScanButton editor={editor} />}
      />
      <HardwareKeyInput {...inputProps} onSubmitEditing={handleHardwareSubmit} refocusKey={lines} />
    </>
  );
}

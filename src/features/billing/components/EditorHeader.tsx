import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge, Header, HeaderButton } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { openSheet, type EditorProps } from '../services/editor';
import { GstSwitch } from './GstSwitch';
import { ItemSearchField } from './ItemSearchField';

function HoldButton({ editor }: EditorProps) {
  const { t } = useTranslation();
  const heldCount = useStore(editor.cartStore, (state) => state.heldCarts.length);
  return (
    <View>
      <HeaderButton
        icon="pause"
        label={t('billing.held.open')}
        onPress={() => openSheet(editor, { name: 'heldCarts' })}
      />
      {heldCount > 0 && (
        <View style={styles.heldCount}>
          <Badge label={String(heldCount)} tone="warning" />
        </View>
      )}
    </View>
  );
}

interface EditorHeaderProps extends EditorProps {
  title: string;
  canHold: boolean;
  onSubmit: () => void;
}

export function EditorHeader({ editor, title, canHold, onSubmit }: EditorHeaderProps) {
  const { isNarrow } = useWindowClass();
  const actions = (
    <>
      {!isNarrow && <GstSwitch editor={editor} isInHeader />}
      {canHold && <HoldButton editor={editor} />}
    </>
  );
  return (
    <Header title={title} actions={actions}>
      <ItemSearchField editor={editor} onSubmitEmpty={onSubmit} />
    </Header>
  );
}

const styles = StyleSheet.create({
  heldCount: { position: 'absolute', top: -6, right: -6, pointerEvents: 'none' },
});

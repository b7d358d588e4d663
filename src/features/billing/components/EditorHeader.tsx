import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge, Header, HeaderButton, SegmentedControl } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { useBusiness } from '../../session';
import { useCartValue } from '../hooks/useCart';
import { updateCart } from '../services/cartStore';
import { openSheet, type EditorProps } from '../services/editor';
import { isGstCart } from '../services/pricing';
import { ItemSearchField } from './ItemSearchField';

function GstSwitch({ editor, isCompact }: EditorProps & { isCompact: boolean }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const isGst = useCartValue(editor, (cart) => isGstCart(cart, business));
  const registration = editor.kind === 'purchase' ? null : business.registration;
  if (registration === 'composition') return null;

  function handleChange(value: boolean) {
    if (value && !isGst && registration === 'unregistered') openSheet(editor, { name: 'registration' });
    else updateCart(editor.cartStore, (cart) => ({ ...cart, isGst: value }));
  }

  const options = [
    { value: true, label: t('billing.gst') },
    { value: false, label: t('billing.nonGst') },
  ];
  return <SegmentedControl isCompact={isCompact} options={options} value={isGst} onChange={handleChange} />;
}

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
      {!isNarrow && <GstSwitch editor={editor} isCompact />}
      {canHold && <HoldButton editor={editor} />}
    </>
  );
  return (
    <Header title={title} actions={actions}>
      {isNarrow && <GstSwitch editor={editor} isCompact={false} />}
      <ItemSearchField editor={editor} onSubmitEmpty={onSubmit} />
    </Header>
  );
}

const styles = StyleSheet.create({
  heldCount: { position: 'absolute', top: -6, right: -6, pointerEvents: 'none' },
});

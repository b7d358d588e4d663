import { ChipGroup, SegmentedControl } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useBusiness } from '../../session';
import { useCartValue } from '../hooks/useCart';
import { updateCart } from '../services/cartStore';
import { openSheet, type EditorProps } from '../services/editor';
import { isGstCart } from '../services/pricing';

/** It is rendered in the header, except in a narrow window, where it scrolls with the cart. */
export function GstSwitch({ editor, isInHeader }: EditorProps & { isInHeader?: boolean }) {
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
  const choice = { options, value: isGst, onChange: handleChange };
  return isInHeader ? <SegmentedControl isCompact {...choice} /> : <ChipGroup {...choice} />;
}

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Avatar, Column, RowGroup, Text, Touchable } from '../../../components';
import { formatRupees, joinDetails, type CalendarDate } from '../../../domain';
import { useTranslation, type TFunction } from '../../../i18n';
import { formatLocalizedDate, getLocalizedStateName } from '../../../i18n/formatting';
import { sizes, spacing, useWindowClass } from '../../../theme';
import { useBooks, useBusiness } from '../../session';
import { usePartyBalance } from '../hooks/useAdvance';
import { useCartValue } from '../hooks/useCart';
import { usePartyRefresh } from '../hooks/usePartyRefresh';
import type { Cart } from '../services/cart';
import { getValidUntil } from '../services/detailsForm';
import { openSheet, type EditorProps } from '../services/editor';
import { getPlaceOfSupply } from '../services/pricing';
import { ActionRow } from './ActionRow';

/** Returns '' for a sale dated today, which has no details to show. */
function formatDetails(t: TFunction, cart: Cart, today: CalendarDate): string {
  const parts =
    cart.date === null ? [] : [t('billing.details.dated', { date: formatLocalizedDate(cart.date) })];
  if (cart.kind === 'purchase') {
    const number = cart.supplierBillNumber;
    parts.push(number ? t('billing.details.supplierBill', { number }) : t('billing.details.addSupplierBill'));
  }
  if (cart.kind === 'estimate') {
    const date = formatLocalizedDate(getValidUntil(cart, today));
    parts.push(t(`estimates.kinds.${cart.estimateKind}`), t('estimates.validUntilDate', { date }));
  }
  return parts.join(' · ');
}

export const PartyCard = memo(function PartyCard({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const business = useBusiness();
  const today = useBooks().getToday();
  const party = useCartValue(editor, (cart) => cart.party);
  const placeOfSupply = useCartValue(editor, (cart) => getPlaceOfSupply(cart, business));
  const details = useCartValue(editor, (cart) => formatDetails(t, cart, today));
  const heldCount = useStore(editor.cartStore, (state) =>
    state.cart.lines.length > 0 ? 0 : state.heldCarts.length,
  );
  const balancePaise = usePartyBalance(party);
  usePartyRefresh(editor);

  const isPurchase = editor.kind === 'purchase';
  const amount = formatRupees(Math.abs(balancePaise));
  const subtitle = joinDetails(
    isPurchase ? party?.gstin : getLocalizedStateName(placeOfSupply),
    balancePaise !== 0 && t(balancePaise > 0 ? 'billing.party.owesYou' : 'billing.party.youOwe', { amount }),
  );

  return (
    <RowGroup>
      <Touchable
        aria-label={t(isPurchase ? 'billing.party.changeSupplier' : 'billing.party.changeCustomer')}
        aria-valuetext={party?.name}
        onPress={() => openSheet(editor, { name: 'party' })}
        style={styles.party}
      >
        {!isNarrow && <Avatar name={party?.name} />}
        <Column fills>
          <Text variant="bodyStrong" numberOfLines={isNarrow ? 1 : 2}>
            {party?.name ?? t(isPurchase ? 'billing.party.noSupplier' : 'common.walkIn')}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
        <Text variant="labelStrong" color="primaryText">
          {t('common.change')}
        </Text>
      </Touchable>
      {details !== '' && (
        <ActionRow
          icon="calendar-outline"
          label={details}
          onPress={() => openSheet(editor, { name: 'details' })}
        />
      )}
      {heldCount > 0 && (
        <ActionRow
          icon="pause-circle-outline"
          label={t('billing.held.count', { count: heldCount })}
          onPress={() => openSheet(editor, { name: 'heldCarts' })}
        />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  party: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

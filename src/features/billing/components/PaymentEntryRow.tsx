import { useState } from 'react';
import { View } from 'react-native';

import {
  BareInput,
  Chip,
  Column,
  DateInput,
  FieldError,
  IconTile,
  Row,
  Text,
  TextInput,
} from '../../../components';
import { formatDecimal, formatRupees, SCALE } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, fonts, radius, spacing, useTheme } from '../../../theme';
import { METHOD_APPEARANCES } from '../../vouchers/services/voucherAppearance';
import type { PaymentEntry, PaymentEntryErrors } from '../services/payments';

interface PaymentEntryRowProps {
  entry: PaymentEntry;
  /** Shown as the placeholder, so that typing replaces it without a selection. */
  appliedPaise: number;
  tenderSuggestions: number[];
  errors: PaymentEntryErrors;
  autoFocus: boolean;
  onChange: (fields: Partial<PaymentEntry>) => void;
  onSubmit: () => void;
}

export function PaymentEntryRow(props: PaymentEntryRowProps) {
  const { entry, appliedPaise, tenderSuggestions, errors, autoFocus, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const method = t(`common.methods.${entry.method}`);
  return (
    <Column gap="sm" style={styles.entry}>
      <Row gap="md">
        <IconTile {...METHOD_APPEARANCES[entry.method]} />
        <Text variant="labelStrong" style={styles.method}>
          {method}
        </Text>
        <View style={styles.amountBox}>
          <Text color="textSecondary">₹</Text>
          <BareInput
            aria-label={t('billing.payment.amountOf', { method })}
            inputMode="decimal"
            selectTextOnFocus
            autoFocus={autoFocus}
            placeholder={formatDecimal(appliedPaise, SCALE.paise)}
            placeholderTextColor={isFocused || appliedPaise === 0 ? colors.textSecondary : colors.text}
            value={entry.amount ?? ''}
            onChangeText={(amount) => onChange({ amount: amount === '' ? null : amount })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            returnKeyType="done"
            onSubmitEditing={onSubmit}
            style={styles.amount}
          />
        </View>
      </Row>
      <FieldError error={errors.amount} />
      {tenderSuggestions.length > 0 && (
        <Row wraps>
          <Text variant="caption" color="textSecondary">
            {t('billing.payment.tendered')}
          </Text>
          {tenderSuggestions.map((paise) => (
            <Chip
              key={paise}
              label={formatRupees(paise)}
              onPress={() => onChange({ amount: formatDecimal(paise, SCALE.paise) })}
            />
          ))}
        </Row>
      )}
      {entry.method === 'cheque' && (
        <Row gap="md" align="flex-start">
          <TextInput
            fills
            kind="digits"
            label={t('billing.payment.chequeNo')}
            value={entry.chequeNo}
            error={errors.chequeNo}
            onChangeText={(chequeNo) => onChange({ chequeNo })}
          />
          <DateInput
            fills
            label={t('billing.payment.chequeDate')}
            value={entry.chequeDate}
            onChange={(chequeDate) => onChange({ chequeDate })}
          />
        </Row>
      )}
      {(entry.method === 'netbanking' || entry.method === 'card') && (
        <TextInput
          isOptional
          kind="code"
          label={t('billing.payment.reference')}
          value={entry.reference}
          error={errors.reference}
          onChangeText={(reference) => onChange({ reference })}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  entry: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  method: { flex: 2 },
  amountBox: {
    flex: 3,
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  amount: { textAlign: 'right', fontFamily: fonts.bold },
}));

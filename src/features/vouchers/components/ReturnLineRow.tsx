import { useController, type Control } from 'react-hook-form';

import { BareInput, Column, FieldError, IconButton, Row, Text } from '../../../components';
import {
  formatDecimal,
  formatRupees,
  multiplyByRatio,
  ONE_UNIT_MILLI,
  SCALE,
  type VoucherLine,
} from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, fonts, radius, spacing } from '../../../theme';
import { formatItemQty } from '../../items/services/itemText';
import { parseTypedQty, type ReturnValues } from '../services/returnForm';

interface ReturnLineRowProps {
  control: Control<ReturnValues>;
  index: number;
  line: VoucherLine;
  returnableMilli: number;
}

export function ReturnLineRow({ control, index, line, returnableMilli }: ReturnLineRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: `lines.${index}.qty` });
  const { ref, value, onChange } = field;
  const qtyMilli = parseTypedQty(value);
  const name = line.description;

  function changeQty(stepMilli: number) {
    const nextQtyMilli = Math.min(returnableMilli, qtyMilli + stepMilli);
    onChange(nextQtyMilli > 0 ? formatDecimal(nextQtyMilli, SCALE.milli) : '');
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column fills>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          {line.note !== '' && <Text variant="caption">{line.note}</Text>}
          <Text variant="caption" color="textSecondary">
            {t('vouchers.return.returnable', {
              qty: formatItemQty(line, returnableMilli),
              rate: formatRupees(multiplyByRatio(line.amountPaise, ONE_UNIT_MILLI, line.qtyMilli)),
            })}
          </Text>
        </Column>
        <Row gap="none" style={styles.stepper}>
          <IconButton
            icon="remove"
            color="primaryText"
            label={t('vouchers.return.fewer', { name })}
            isDisabled={qtyMilli === 0}
            onPress={() => changeQty(-ONE_UNIT_MILLI)}
          />
          <BareInput
            ref={ref}
            aria-label={t('vouchers.return.qty', { name })}
            inputMode="decimal"
            selectTextOnFocus
            placeholder="0"
            value={value}
            onChangeText={onChange}
            style={styles.qty}
          />
          <IconButton
            icon="add"
            color="primaryText"
            label={t('vouchers.return.more', { name })}
            isDisabled={qtyMilli >= returnableMilli}
            onPress={() => changeQty(ONE_UNIT_MILLI)}
          />
        </Row>
      </Row>
      <FieldError error={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { padding: spacing.md },
  stepper: { width: 136, borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
  qty: { textAlign: 'center', fontFamily: fonts.semibold },
}));

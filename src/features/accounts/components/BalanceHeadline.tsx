import { StyleSheet } from 'react-native';

import { AmountText, Column, Row, Text } from '../../../components';

interface BalanceHeadlineProps {
  label: string;
  paise: number;
  /** Follows the amount, such as "Dr". */
  suffix?: string;
}

/** The large amount in a detail screen's header. */
export function BalanceHeadline({ label, paise, suffix }: BalanceHeadlineProps) {
  return (
    <Column accessible>
      <Text variant="label" color="onHeader">
        {label}
      </Text>
      <Row align="baseline" wraps>
        <AmountText variant="display" color="onHeader" paise={Math.abs(paise)} style={styles.amount} />
        {suffix ? (
          <Text variant="bodyStrong" color="onHeader">
            {suffix}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 1 } });

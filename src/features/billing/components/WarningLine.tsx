import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../../../components';

export function WarningLine({ message }: { message: string }) {
  return (
    <Row gap="xs" align="flex-start" aria-live="polite">
      <Icon name="warning" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });

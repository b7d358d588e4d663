import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface GridProps {
  columnCount: number;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Lays out a few children in rows of `columnCount` equal cells. */
export function Grid({ columnCount, gap = 'sm', children }: GridProps) {
  return (
    <Column gap={gap}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {times(columnCount, (columnIndex) => (
            <Column key={columnIndex} fills>
              {cells[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** A shortcut in a `Grid`: an icon above a label. */
export function Tile({
  label,
  icon,
  tone,
  onPress,
}: {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile name={icon} tone={tone} />
      {/* With at most one line for each word, a large font shrinks instead of splitting a word. */}
      <Text
        variant="captionStrong"
        align="center"
        numberOfLines={label.split(' ').length}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2 },
});

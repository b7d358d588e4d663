import { View } from 'react-native';

import { Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing } from '../../../theme';
import type { ImportKind } from '../services/fields';

const EXAMPLES = {
  items: { fields: ['name', 'saleRate', 'gstRate'], first: ['120', '5%'], second: ['99.50', '18%'] },
  parties: { fields: ['name', 'state', 'balance'], first: ['Goa', '1,200 Dr'], second: ['Bihar', '500 Cr'] },
} as const;

/** A drawing of a spreadsheet that shows the layout of a file. */
export function ExampleSheet({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fields, first, second } = EXAMPLES[kind];
  const rows = [
    fields.map((field) => t(`importing.fields.${field}`)),
    [t(`importing.${kind}.example.first`), ...first],
    [t(`importing.${kind}.example.second`), ...second],
  ];
  return (
    <View aria-hidden style={styles.sheet}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.dataRow]}>
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.cell, columnIndex === 0 ? styles.nameCell : styles.valueCell]}
            >
              <Text
                variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                color={rowIndex === 0 ? 'success' : 'text'}
                align={columnIndex === 0 ? 'left' : 'right'}
              >
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.successContainer },
  dataRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { justifyContent: 'center', padding: spacing.sm },
  nameCell: { width: '40%' },
  valueCell: { width: '30%', borderLeftWidth: 1, borderLeftColor: colors.border },
}));

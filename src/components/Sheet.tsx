import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n';
import { spacing } from '../theme';
import { Divider } from './Card';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { MemoizedRow } from './MemoizedRow';
import { SheetFrame, type SheetCloseProps } from './SheetFrame';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SheetTitleProps {
  title: string;
  /** Replaces the close button. */
  trailing?: ReactNode;
  onClose: () => void;
}

function SheetTitle({ title, trailing, onClose }: SheetTitleProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Text variant="heading" role="heading" style={styles.fills}>
        {title}
      </Text>
      {trailing ?? (
        <IconButton icon="close" label={t('common.close')} background="surfaceMuted" onPress={onClose} />
      )}
    </Row>
  );
}

interface SheetBodyProps extends SheetTitleProps {
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
}

export function SheetBody({ children, footer, ...titleProps }: SheetBodyProps) {
  return (
    <SheetScrollView footer={footer}>
      <SheetTitle {...titleProps} />
      {children}
    </SheetScrollView>
  );
}

export type SheetProps = SheetBodyProps & SheetCloseProps;

/** A bottom sheet that is open while mounted, and as tall as its content. */
export function Sheet({ preventsDismissal, ...bodyProps }: SheetProps) {
  return (
    <SheetFrame preventsDismissal={preventsDismissal} onClose={bodyProps.onClose}>
      <SheetBody {...bodyProps} />
    </SheetFrame>
  );
}

interface ListSheetProps<Item> extends SheetTitleProps {
  /** Stays above the list, typically a `SearchField`. */
  header?: ReactNode;
  rows: readonly Item[];
  getKey: (row: Item) => string;
  /** The row's content. A new function among its props would make it render on each keystroke. */
  renderRow: (row: Item) => ReactElement;
  onPick: (row: Item) => void;
  onEndReached?: () => void;
  empty?: ReactElement;
}

/** A tall sheet with a virtualised list, for pickers. */
export function ListSheet<Item>({
  header,
  rows,
  getKey,
  renderRow,
  onPick,
  onEndReached,
  empty,
  ...titleProps
}: ListSheetProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isTall onClose={titleProps.onClose}>
      <View style={[styles.content, styles.listHeader]}>
        <SheetTitle {...titleProps} />
        {header}
      </View>
      <BottomSheetFlatList
        data={rows}
        keyExtractor={getKey}
        renderItem={({ item }: { item: Item }) => (
          <Touchable onPress={() => onPick(item)}>
            <MemoizedRow element={renderRow(item)} />
          </Touchable>
        )}
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.xs, paddingBottom: insets.bottom + spacing.lg }}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  listHeader: { paddingBottom: spacing.sm },
  fills: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { CORNER, GUTTER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

export interface RowListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Neighbouring items with the same title share one card under that title. */
  getGroupTitle?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualised list whose rows are drawn as cards. Use it in a `Screen` with `isScrollable={false}`. */
export function RowList<Item extends { id: string }>(props: RowListProps<Item>): ReactNode {
  const { items, renderRow, getGroupTitle, header, footer, empty, onRefresh, onEndReached } = props;
  const { card, hairline } = usePalette();
  const refreshProps = usePullToRefresh(onRefresh);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getGroupTitle?.(item);
    const isOutsideGroup = (neighbour?: Item): boolean =>
      !neighbour || getGroupTitle?.(neighbour) !== title;
    const isFirst = isOutsideGroup(items[index - 1]);
    return (
      <View>
        {isFirst && title !== undefined && (
          <Text role="heading" variant="capitals" tone="muted" style={styles.groupTitle}>
            {title}
          </Text>
        )}
        <View
          style={[
            { backgroundColor: card, borderColor: hairline },
            styles.row,
            isFirst && styles.firstRow,
            isOutsideGroup(items[index + 1]) && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={<View>{empty}</View>}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE[8] },
  header: { gap: SPACE[2] },
  groupTitle: { paddingTop: SPACE[2], paddingLeft: SPACE[1] },
  row: { borderWidth: StyleSheet.hairlineWidth, borderBottomWidth: 0, overflow: 'hidden' },
  firstRow: {
    marginTop: SPACE[2],
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  lastRow: {
    marginBottom: SPACE[2],
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
  },
});

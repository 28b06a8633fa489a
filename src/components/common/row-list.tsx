import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { CORNER, GUTTER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

export interface RowListProps<Item> {
  items: readonly Item[];
  /** While this and `getGroupTitle` keep their identity, unchanged rows are not rendered again. */
  renderRow: (item: Item) => ReactNode;
  /** Neighbouring items with the same title share one card under that title. */
  getGroupTitle?: (item: Item) => string;
  /** Dims the rows, while their replacements load. */
  isOutdated?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

interface RowCellProps<Item> extends Pick<
  RowListProps<Item>,
  'renderRow' | 'getGroupTitle' | 'isOutdated'
> {
  item: Item;
  previousItem?: Item;
  nextItem?: Item;
}

function RowCell<Item>(props: RowCellProps<Item>): ReactNode {
  const { item, previousItem, nextItem, renderRow, getGroupTitle } = props;
  const { card, hairline } = usePalette();
  const title = getGroupTitle?.(item);
  const isOutsideGroup = (neighbour?: Item): boolean =>
    !neighbour || getGroupTitle?.(neighbour) !== title;
  const isFirst = isOutsideGroup(previousItem);
  return (
    <>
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
          isOutsideGroup(nextItem) && styles.lastRow,
          props.isOutdated && styles.outdatedRow,
        ]}
      >
        {renderRow(item)}
      </View>
    </>
  );
}

// `memo` drops the type parameter.
const MemoizedRowCell = memo(RowCell) as typeof RowCell;

/** A virtualised list whose rows are drawn as cards. Use it in a `Screen` with `isScrollable={false}`. */
export function RowList<Item extends { id: string }>(props: RowListProps<Item>): ReactNode {
  const { items, renderRow, getGroupTitle, header, footer, empty, onRefresh, onEndReached } = props;
  const refreshProps = usePullToRefresh(onRefresh);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    return (
      <MemoizedRowCell
        item={item}
        previousItem={items[index - 1]}
        nextItem={items[index + 1]}
        renderRow={renderRow}
        getGroupTitle={getGroupTitle}
        isOutdated={props.isOutdated}
      />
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
      maxToRenderPerBatch={6}
      windowSize={3}
      // A keyboard can then scroll a list whose rows are not controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE[8] },
  header: { gap: SPACE[3] },
  groupTitle: { paddingTop: SPACE[3], paddingLeft: SPACE[1] },
  row: { borderWidth: StyleSheet.hairlineWidth, borderBottomWidth: 0, overflow: 'hidden' },
  outdatedRow: { opacity: 0.4 },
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

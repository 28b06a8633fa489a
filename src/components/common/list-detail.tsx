import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, MessageView, type MessageViewProps } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';

export interface ListSelection {
  selectedId?: string;
  onSelect: (id: string) => void;
}

interface ListDetailProps {
  renderList: (selection: ListSelection) => ReactNode;
  renderDetail: (id: string) => ReactNode;
  /** Opens the detail's own screen, on a phone. */
  openDetail: (id: string) => void;
  /** Fills the detail pane until a row is chosen, also beside an empty list. */
  prompt: MessageViewProps;
}

/** The list alone on a phone, and beside the selected row's detail on a tablet. */
export function ListDetail(props: ListDetailProps): ReactNode {
  const { renderList, renderDetail, openDetail, prompt } = props;
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        {renderList(isTablet ? { selectedId, onSelect: setSelectedId } : { onSelect: openDetail })}
      </View>
      {isTablet && (
        <ScrollView key={selectedId} style={styles.pane} contentContainerStyle={styles.detail}>
          {selectedId ? (
            renderDetail(selectedId)
          ) : (
            <Card>
              <MessageView tone="neutral" {...prompt} />
            </Card>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  detail: { gap: SPACE[4], paddingLeft: SPACE[2], paddingRight: GUTTER, paddingBottom: SPACE[8] },
});

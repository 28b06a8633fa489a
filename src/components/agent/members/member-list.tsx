import { readTypedPhone } from '@rumbu/contract';
import type { AssignedMember } from '@rumbu/contract/api/agent-members';
import { useDebouncedValue } from '@rumbu/contract/react/use-debounced-value';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListSelection } from '@/components/common/list-detail';
import { PagedList } from '@/components/common/paged-list';
import { RowList } from '@/components/common/row-list';
import { Card, ErrorBanner, MessageView, SearchField, Text } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/tokens';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useQueueItems } from '@/hooks/use-agent-data';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { useStoreValue } from '@/hooks/use-store-value';
import { searchMembers } from '@/offline/agent/member-search';
import { createMemberListQuery } from '@/services/agent-members';
import { onlineStore } from '@/services/connectivity';
import { ItemRow } from '../queue/item-row';
import { MemberRow } from './member-row';

function QueuedRegistrations(props: ListSelection & { search: string }): ReactNode {
  const candidates = useQueueItems().flatMap((item) => {
    if (item.kind !== 'registration' || item.state !== 'queued') return [];
    const { fullName, phone } = item.values;
    return { item, fullName, phone: readTypedPhone(phone), memberNumber: null };
  });
  const matches = searchMembers(candidates, props.search);
  if (matches.length === 0) return null;
  return (
    <Card variant="rows">
      {matches.map(({ item }) => (
        <ItemRow
          key={item.id}
          item={item}
          isSelected={item.id === props.selectedId}
          onSelect={props.onSelect}
        />
      ))}
    </Card>
  );
}

function NoMembers({ search, isOnline }: { search: string; isOnline: boolean }): ReactNode {
  if (search.trim() !== '') {
    return (
      <MessageView
        icon="search"
        title="No member matches"
        message="Try part of a name, a phone number or a member number."
      />
    );
  }
  return (
    <MessageView
      icon={isOnline ? 'users' : 'wifi-off'}
      title={isOnline ? 'No members yet' : 'No members are ready offline'}
      message={
        isOnline
          ? 'Those you enrol, or the office assigns to you, appear here.'
          : 'When you have signal, open a member and turn on Prepare offline.'
      }
      action={{
        label: 'Add a member',
        variant: 'outline',
        onPress: () => router.push('/add-member'),
      }}
    />
  );
}

/** Searches the server. Until it answers, or when it cannot, cached members are shown. */
export function MemberList(props: ListSelection & { header?: ReactNode }): ReactNode {
  const { header, ...selection } = props;
  const [search, setSearch] = useState('');
  const serverSearch = useDebouncedValue(search);
  const query = usePagedScreenQuery(createMemberListQuery(serverSearch));
  const isOnline = useStoreValue(onlineStore);
  const cachedMembers = useStoreValue(useAgentWorkspace().members.store);
  const cachedMatches = useMemo(
    () => searchMembers(cachedMembers, search),
    [cachedMembers, search],
  );
  const isAnswered = serverSearch === search && query.isSuccess && !query.isPlaceholderData;
  const usesCache = !isOnline || (!isAnswered && cachedMatches.length > 0);

  const listHeader = (
    <>
      {search === '' && isOnline && header}
      <QueuedRegistrations {...selection} search={search} />
    </>
  );
  const listProps = {
    empty: <NoMembers search={search} isOnline={isOnline} />,
    renderRow: (member: AssignedMember) => (
      <MemberRow
        member={member}
        isSelected={member.id === selection.selectedId}
        onSelect={selection.onSelect}
      />
    ),
  };
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search members"
          placeholder="Name, phone or member number"
          value={search}
          onChange={setSearch}
        />
        {usesCache && isOnline && <ErrorBanner error={query.error} onRetry={query.refetch} />}
        {!isOnline && (
          <Text variant="caption" tone="muted" align="center">
            Showing only members who are ready offline
          </Text>
        )}
      </View>
      {usesCache ? (
        <RowList {...listProps} header={listHeader} items={cachedMatches} />
      ) : (
        <PagedList {...listProps} header={listHeader} query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE[2], paddingHorizontal: GUTTER, paddingBottom: SPACE[2] },
});

import { ADULT_AGE } from '@rumbu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ChildList } from '@/components/children/child-list';
import { MessageView, type ButtonProps } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { childrenQuery } from '@/services/children';

const ADD_CHILD_ACTION: ButtonProps = {
  label: 'Add a child',
  icon: 'plus',
  onPress: () => router.push('/add-child'),
};

export default function ChildrenScreen(): ReactNode {
  const query = useScreenQuery({ ...childrenQuery, staleTime: 0 });
  const hasChildren = Boolean(query.data?.children.length);
  return (
    <Screen
      overline="Family"
      title="Children"
      onRefresh={query.refetch}
      size="wide"
      mainAction={hasChildren ? ADD_CHILD_ACTION : undefined}
    >
      <QueryView query={query}>
        {({ children }) =>
          hasChildren ? (
            <ChildList items={children} />
          ) : (
            <MessageView
              icon="smile"
              title="No children yet"
              message={`Open a pension for your child. It grows with them and becomes theirs at ${ADULT_AGE}.`}
              action={ADD_CHILD_ACTION}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

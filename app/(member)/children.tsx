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
  return (
    <Screen
      overline="Family"
      title="Children"
      onRefresh={query.refetch}
      size="wide"
      mainAction={query.data && ADD_CHILD_ACTION}
    >
      <QueryView query={query}>
        {({ children }) =>
          children.length > 0 ? (
            <ChildList items={children} />
          ) : (
            <MessageView
              icon="smile"
              title="No children yet"
              message={`Open a pension for your child. It grows with them and becomes theirs at ${ADULT_AGE}.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

import type { Child } from '@rumbu/contract/api/children';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ValueHistoryCard } from '@/components/charts/value-history-card';
import { Columns } from '@/components/common/columns';
import { ValueCard } from '@/components/home/value-card';
import { Banner, Button, Inline } from '@/components/ui';
import { usePreference } from '@/hooks/use-preference';
import { ChildDocuments } from './child-documents';
import { ChildHandover } from './child-handover';
import { ChildProfile } from './child-profile';
import { ChildTransactions } from './child-transactions';

function NextAction({ child }: { child: Child }): ReactNode {
  const params = { accountId: child.account.id };
  switch (child.status) {
    case 'certificateNeeded':
    case 'certificateInScan':
      return <Banner message="You can add funds once the birth certificate passes its scan." />;
    case 'active':
      return (
        <Inline>
          <Button
            label="Add funds"
            icon="plus"
            onPress={() => router.push({ pathname: '/add-fund', params })}
            style={styles.action}
          />
          <Button
            label="Schedule"
            icon="repeat"
            variant="grey"
            onPress={() => router.push({ pathname: '/schedule-form', params })}
            style={styles.action}
          />
        </Inline>
      );
    default:
      return <ChildHandover child={child} />;
  }
}

export function ChildOverview({ child }: { child: Child }): ReactNode {
  const [areAmountsHidden] = usePreference('areAmountsHidden');
  const { account } = child;
  const isOpen = child.status !== 'handedOver';
  return (
    <Columns
      start={
        <>
          {isOpen && <ValueCard account={account} />}
          <NextAction child={child} />
          <ChildDocuments child={child} />
          <ChildProfile child={child} />
        </>
      }
      end={
        <>
          {isOpen && (
            <ValueHistoryCard accountId={account.id} areAmountsHidden={areAmountsHidden} />
          )}
          <ChildTransactions accountId={account.id} hasStatements={isOpen} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

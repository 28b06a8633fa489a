import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFlow } from '@/components/agent/record/record-flow';

export default function RecordContributionScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return <RecordFlow key={memberId} initialMemberId={memberId} />;
}

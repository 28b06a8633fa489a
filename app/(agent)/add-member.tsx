import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RegistrationFlow } from '@/components/agent/registration/registration-flow';

export default function AddMemberScreen(): ReactNode {
  const [newDraftId] = useState(randomUUID);
  const { draftId = newDraftId } = useLocalSearchParams<{ draftId?: string }>();
  return <RegistrationFlow key={draftId} draftId={draftId} />;
}

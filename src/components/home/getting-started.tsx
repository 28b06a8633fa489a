import { formatNaira, MIN_CONTRIBUTION } from '@rumbu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Columns } from '@/components/common/columns';
import {
  Button,
  Card,
  HeadlineCard,
  Icon,
  Text,
  Timeline,
  type TimelineStep,
} from '@/components/ui';

const STEPS: TimelineStep[] = [
  { state: 'done', title: 'Create your sign-in' },
  {
    state: 'current',
    title: 'Tell us who you are',
    detail: 'You need your national ID number, a photo of your ID, a selfie and your bank account.',
  },
  {
    state: 'upcoming',
    title: 'Make your first contribution',
    detail: `From ${formatNaira(MIN_CONTRIBUTION)}, as soon as you have sent your details.`,
  },
];

/** Home for a member who has no pension account, because they have not submitted KYC. */
export function GettingStarted(): ReactNode {
  return (
    <Columns
      start={
        <HeadlineCard>
          <Icon name="sunrise" size={32} tone="onGradient" />
          <Text role="heading" variant="figure" tone="onGradient">
            Open your pension
          </Text>
          <Text tone="onGradient">
            Save what you can, when you can, and always know what it is worth.
          </Text>
        </HeadlineCard>
      }
      end={
        <>
          <Card>
            <Timeline steps={STEPS} />
          </Card>
          <Button label="Verify your identity" size="large" onPress={() => router.push('/kyc')} />
        </>
      }
    />
  );
}

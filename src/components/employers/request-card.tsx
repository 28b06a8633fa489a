import { formatDate } from '@rumbu/contract';
import type { EmployerRelation } from '@rumbu/contract/api/employers';
import { useState, type ReactNode } from 'react';
import { Button, QuestionDialog } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { acceptLinkRequest, declineLinkRequest } from '@/services/employers';
import { EmployerCard } from './employer-card';

export function RequestCard({ request }: { request: EmployerRelation }): ReactNode {
  const { id, employerName, since } = request;
  const [openDialog, setOpenDialog] = useState<'accept' | 'decline' | null>(null);
  return (
    <EmployerCard
      employerName={employerName}
      subtitle={`Asked to link on ${formatDate(since)}`}
      tone="warning"
    >
      <Button
        label="Accept"
        accessibleName={`Accept ${employerName}`}
        onPress={() => setOpenDialog('accept')}
      />
      <Button
        label="Decline"
        accessibleName={`Decline ${employerName}`}
        variant="grey"
        onPress={() => setOpenDialog('decline')}
      />
      {openDialog === 'accept' && (
        <QuestionDialog
          icon="briefcase"
          title={`Link to ${employerName}?`}
          message="Accept only if you work for them. You can end the link at any time."
          confirmLabel="Accept and link"
          onConfirm={() => acceptLinkRequest(id).then(invalidateServerData)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'decline' && (
        <QuestionDialog
          icon="briefcase"
          tone="neutral"
          title={`Decline ${employerName}?`}
          message="They are not told. If you change your mind, ask them to invite you again."
          confirmLabel="Decline request"
          onConfirm={() => declineLinkRequest(id).then(invalidateServerData)}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </EmployerCard>
  );
}

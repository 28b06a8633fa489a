import { formatDate } from '@rumbu/contract';
import type { EmployerRelation } from '@rumbu/contract/api/employers';
import { useState, type ReactNode } from 'react';
import { Button, QuestionDialog } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { endEmployerLink } from '@/services/employers';
import { EmployerCard } from './employer-card';

export function LinkCard({ link }: { link: EmployerRelation }): ReactNode {
  const { id, employerName, since } = link;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <EmployerCard
      employerName={employerName}
      subtitle={`Linked since ${formatDate(since)}`}
      tone="success"
    >
      <Button
        label="End link"
        accessibleName={`End link with ${employerName}`}
        variant="grey"
        tone="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <QuestionDialog
          icon="briefcase"
          tone="danger"
          title={`End your link with ${employerName}?`}
          message="They will no longer see or decide your requests, or send new payments for you. What they have paid stays yours."
          confirmLabel="End the link"
          cancelLabel="Keep it"
          onConfirm={() => endEmployerLink(id).then(invalidateServerData)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </EmployerCard>
  );
}

import { formatDate } from '@rumbu/contract';
import { childDetailsSchema, type Child } from '@rumbu/contract/api/children';
import { useSchemaForm } from '@rumbu/contract/react/use-schema-form';
import { useState, type ReactNode } from 'react';
import { SubmitButton } from '@/components/common/submit-button';
import { Button, Card, DetailList, Dialog, Section } from '@/components/ui';
import { invalidateServerData } from '@/config/query-client';
import { updateChild } from '@/services/children';
import { ChildDetailsFields } from './child-details-fields';

function EditChildDialog({ child, onClose }: { child: Child; onClose: () => void }): ReactNode {
  const form = useSchemaForm({
    schema: childDetailsSchema,
    initialValues: { fullName: child.fullName, dateOfBirth: child.dateOfBirth },
    async onSubmit(details) {
      await updateChild(child.id, details);
      await invalidateServerData();
      onClose();
    },
  });
  return (
    <Dialog
      title="Correct the details"
      message="You can do this until the first payment."
      onClose={onClose}
    >
      <ChildDetailsFields bindField={form.bindField} />
      <SubmitButton form={form} label="Save" />
      <Button label="Cancel" variant="grey" onPress={onClose} />
    </Dialog>
  );
}

export function ChildProfile({ child }: { child: Child }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const editAction = { label: 'Edit', onPress: () => setIsEditing(true) };
  return (
    <Section title="Details" action={child.canEditDetails ? editAction : undefined}>
      <Card>
        <DetailList
          details={[
            { label: 'Date of birth', value: formatDate(child.dateOfBirth) },
            { label: 'Age', value: String(child.age) },
          ]}
        />
      </Card>
      {isEditing && <EditChildDialog child={child} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

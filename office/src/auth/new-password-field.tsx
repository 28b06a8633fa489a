import type { FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { useState, type ReactNode } from 'react';
import { CheckboxField, TextField } from '../kit';

export function NewPasswordField(binding: FieldBinding<string>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <div>
      <TextField
        label="New password"
        help="At least 8 characters. A few unrelated words work well."
        type={isVisible ? 'text' : 'password'}
        autoComplete="new-password"
        {...binding}
      />
      <CheckboxField label="Show what I type" value={isVisible} onChange={setIsVisible} />
    </div>
  );
}

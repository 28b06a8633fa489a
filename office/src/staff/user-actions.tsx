import { staffUsersApi, type ManagedUser, type UserStatus } from '@rumbu/contract/staff/users';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import {
  ConfirmDialog,
  Inline,
  ReasonDialog,
  type ButtonAppearance,
  type StatusLabelProps,
} from '../kit';
import { useStaffUser } from '../shell/session';

export const USER_STATUS_LABELS: Record<UserStatus, StatusLabelProps> = {
  invited: { label: 'Invited', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  suspended: { label: 'Suspended', tone: 'danger' },
  closed: { label: 'Closed', tone: 'neutral' },
};

interface UserActionsProps extends Pick<ButtonAppearance, 'size'> {
  user: Omit<ManagedUser, 'createdAt'>;
}

/** Reset, suspend and restore, for an administrator, an agent or an employer's user. */
export function UserActions({ user, size }: UserActionsProps): ReactNode {
  const { id: userId, fullName, email, status } = user;
  const params = { userId };
  const isSignedInUser = useStaffUser().id === userId;
  if (isSignedInUser) return <span className="caption">This is you</span>;

  if (status === 'suspended') {
    return (
      <ConfirmDialog
        trigger={{ label: 'Restore', size }}
        title={`Restore ${fullName}?`}
        description="They will be able to sign in again."
        submitLabel="Restore"
        successMessage={`${fullName} is restored.`}
        onSubmit={() => callApi(staffUsersApi.restoreUser, { params })}
      />
    );
  }

  const variant = size === 'small' ? 'text' : 'tinted';
  const resetLabel = status === 'invited' ? 'Resend invitation' : 'Reset password';
  return (
    <Inline>
      <ConfirmDialog
        trigger={{ label: resetLabel, size, variant }}
        title={`${resetLabel}?`}
        description={`We will email ${email} the steps to choose a password.`}
        submitLabel="Send email"
        successMessage={`Email sent to ${email}.`}
        onSubmit={() => callApi(staffUsersApi.resetUser, { params })}
      />
      <ReasonDialog
        trigger={{ label: 'Suspend', size, variant, tone: 'danger' }}
        title={`Suspend ${fullName}?`}
        description="They are signed out everywhere, and cannot sign in until they are restored."
        help="Kept in the audit log."
        submitLabel="Suspend"
        successMessage={`${fullName} is suspended.`}
        onSubmit={(body) => callApi(staffUsersApi.suspendUser, { params, body })}
      />
    </Inline>
  );
}

import { formatCode } from '@/components/features/access-codes/accessCodes';
import type { IssuedCode, Member } from '@/services/api/generated';
import type { Confirmation } from '@/services/device/types';
import { formatCount } from '@/utils/text';

export function formatInviteLifetime({ expires_in_seconds }: IssuedCode): string {
  return formatCount(Math.round(expires_in_seconds / 3600), 'hour');
}

/** The code must follow `nickname`, because `findCodeInMessage` takes the last match. */
export function formatInvitation(invite: IssuedCode, nickname: string): string {
  return [
    `Join me on Pictostep to help with ${nickname}’s routines.`,
    `Sign in to the app, tap “Join by code” and enter ${formatCode(invite.code)}.`,
    `The code works once, for ${formatInviteLifetime(invite)}.`,
  ].join(' ');
}

export function getRemovalConfirmation(member: Member, nickname: string): Confirmation {
  const phoneWarning = member.has_linked_device ? ` They linked ${nickname}’s phone, so it will be unlinked too.` : '';
  return {
    title: `Remove ${member.display_name}?`,
    message: `They lose access to ${nickname} right away, and their open invites stop working.${phoneWarning} Routines they made stay.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}

export function getLeaveConfirmation(member: Member, nickname: string): Confirmation {
  const phoneWarning = member.has_linked_device ? ` You linked ${nickname}’s phone, so it will be unlinked too.` : '';
  return {
    title: `Leave ${nickname}’s team?`,
    message: `You lose access right away, and your open invites stop working.${phoneWarning} Routines you made stay. To come back, you’ll need a new invite.`,
    confirmLabel: 'Leave',
    isDestructive: true,
  };
}

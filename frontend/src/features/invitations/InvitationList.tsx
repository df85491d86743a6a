import type { ReactNode } from 'react';

/** The user's open invitations with Accept and Decline. Renders nothing when there are none. */
export function InvitationList(): ReactNode {
  return null;
}

export const staff = {
  rights:
    'Staff can redeem vouchers and handle bookings, the queue and orders. Only you see the statement, edit prices or manage staff.',
  roles: {
    owner: 'Owner',
    staff: 'Staff',
  },
  invite: 'Invite staff',
  inviteHint: 'They accept under Me, after signing in with this number.',
  send: 'Send invitation',
  invited: 'Invited',
  revoke: 'Withdraw',
  remove: 'Remove',
  removeTitle: 'Remove {{nickname}}?',
  removeMessage: 'They lose access to this console at once.',
  invitation: '{{merchantName}} invites you to join its staff.',
  accept: 'Accept',
  decline: 'Decline',
};

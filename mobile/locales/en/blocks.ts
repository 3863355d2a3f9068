export const blocks = {
  title: 'Blocked users',
  blockUser: 'Block {{nickname}}',
  message:
    'You won’t see reviews, photos or videos posted under their name. They aren’t told, and you can undo this in Blocked users.',
  confirm: 'Block',
  done: 'Blocked',
  unblock: 'Unblock',
  empty: 'You haven’t blocked anyone.',
  emptyHint: 'To block someone, open the menu on their review or video.',
};

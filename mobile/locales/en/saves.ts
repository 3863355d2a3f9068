export const saves = {
  title: 'Saved',
  add: 'Save this place',
  remove: 'Remove from Saved',
  added: 'Added to Saved',
  share: 'Share',
  empty: 'Nothing saved yet.',
  emptyHint: 'Tap the bookmark on a place to keep it here.',
};

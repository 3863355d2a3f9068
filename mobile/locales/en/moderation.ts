export const moderation = {
  title: 'Moderation',
  reviewOf: 'Review of {{merchantName}}',
  approve: 'Approve',
  reject: 'Reject',
  chooseReason: 'Why is it rejected?',
  empty: 'Nothing is waiting.',
  emptyHint: 'Pull down to check again.',
};

export const drafts = {
  restored: 'We kept your draft.',
  discardTitle: 'Discard this draft?',
  discardMessage: 'You can’t get it back afterwards.',
  discardConfirm: 'Discard draft',
};

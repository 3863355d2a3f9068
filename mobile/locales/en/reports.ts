export const reports = {
  menus: {
    review: 'Review options',
    video: 'Video options',
    reply: 'Reply options',
  },
  titles: {
    review: 'Report review',
    video: 'Report video',
    reply: 'Report reply',
    merchant: 'Report this place',
  },
  merchantReasons: {
    bought_reviews: 'Pays or rewards for reviews',
    harassment: 'Harasses reviewers',
    wrong_information: 'Wrong information',
    closed: 'Closed for good',
  },
  confidential: 'Only moderators see your report.',
  note: 'Anything to add? (optional)',
  send: 'Send report',
  sent: 'Thanks. A moderator will look at it.',
};

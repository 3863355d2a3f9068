export const redPackets = {
  name: 'Red packet',
  terms: 'On orders of {{minSpend}} or more · until {{date, midSentence}}',
  choose: 'Choose a red packet',
  bestApplied: 'Best applied',
  notUsed: 'Not used',
  noneApplies: 'None applies',
  useNone: 'Don’t use one',
  removed: 'A red packet was removed because it no longer applies to this order.',
  refusalReasons: {
    expired: 'Expired',
    own_merchant: 'Can’t be used where you work',
    below_min_spend: 'Spend {{amount}} more to use it',
  },
  empty: 'No red packets here',
  emptyHint: 'Join a campaign on Home to draw one.',
};

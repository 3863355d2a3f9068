export const admin = {
  title: 'Admin console',
  tools: {
    moderation: 'Moderation',
    'failed-refunds': 'Failed refunds',
    orders: 'Orders',
    campaigns: 'Campaigns and events',
    guides: 'Guides',
    rankings: 'Rankings',
  },
};

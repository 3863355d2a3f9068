export const admin = {
  title: 'Admin console',
  tools: {
    moderation: 'Moderation',
  },
};

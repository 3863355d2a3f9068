export const recommendations = {
  heading: 'For ',
  headingAccent: 'you',
  emptyHint: 'Explore a few places, and we’ll suggest more that you might like.',
};

export const search = {
  label: 'Search places',
  placeholder: 'Hot pot, haircut, 咖啡…',
  noMatch: 'No places match.',
};

export const home = {
  changeCity: '{{cityName}}, change city',
  allCategories: 'All',
  categoriesTitle: 'All categories',
  popular: 'Popular ',
  popularAccent: 'in {{cityName}}',
  noMerchants: 'No places are listed in {{cityName}} yet.',
  lifeTools: 'Life tools',
};

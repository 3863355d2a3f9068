import { addDays, toLocalDate } from '@tandian/contracts';
import { saveRanking } from '@tandian/server/modules/rankings/service';
import { SHANGHAI_CITY_ID } from './demoMerchants';
import { getSeededMerchant, type SeedContext } from './seedContext';

/** Each person is a merchant's English name, a label, a specialty, a score and stars. */
const DEMO_RANKINGS = [
  {
    kind: 'stylist',
    title: '本季发型师 Top stylists',
    criteria:
      'Scored on three unannounced, paid visits: 50% cut, 30% consultation and 20% how it looks four weeks later.',
    people: [
      ['Silk Hair Studio', '林知夏 Summer', 'Short cuts and bobs', 96.4, 5],
      ['Curl and Colour', '周屿 Joey', 'Natural perms', 94.8, 5],
      ['Old School Barbers', '老裘师傅', 'Fades and hot shaves', 93.1, 5],
      ['Silk Hair Studio', '许一禾 Ivy', 'Long layers', 90.5, 4],
      ['Curl and Colour', '苏棠 Tess', 'Colour correction', 88.9, 4],
      ['Old School Barbers', '阿拓 Theo', 'Classic side partings', 86.2, 4],
    ],
  },
  {
    kind: 'designer',
    title: '年度设计师 Top designers',
    criteria:
      'Scored on five finished homes each: 40% use of space, 30% keeping to budget and 30% interviews with the owners.',
    people: [
      ['Mubai Interiors', '江予白', 'Lane house renovation', 95.2, 5],
      ['Square Inch Studio', '方可宁', 'Small flats and storage', 93.7, 5],
      ['Mubai Interiors', '陆青禾', 'Homes with children', 89.6, 4],
      ['Square Inch Studio', '温以舟', 'Kitchens and lighting', 87.3, 4],
    ],
  },
] as const;

export async function seedRankings(seed: SeedContext): Promise<void> {
  const rankedOn = addDays(toLocalDate(seed.server.clock.now(), 'Asia/Shanghai'), -7);
  for (const { people, ...fields } of DEMO_RANKINGS) {
    const entries = people.map(([nameEn, personLabel, specialty, score, stars]) => ({
      merchantId: getSeededMerchant(seed, nameEn).id,
      personLabel,
      specialty,
      score,
      stars,
    }));
    await saveRanking(seed.server, seed.admin.id, { ...fields, cityId: SHANGHAI_CITY_ID, rankedOn, entries });
  }
}

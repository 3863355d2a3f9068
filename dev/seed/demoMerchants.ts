import { readFileSync } from 'node:fs';
import { type CategoryId, categoryIdSchema, createDailyHours, type OpeningHours } from '@tandian/contracts';
import Papa from 'papaparse';

export const SHANGHAI_CITY_ID = 1796236;
export const KYOTO_CITY_ID = 1857910;

/** A fictional merchant. Amounts are in minor units. */
export interface DemoMerchant {
  name: string;
  nameEn: string;
  cityId: number;
  categoryId: CategoryId;
  tags: string[];
  address: string;
  district: string;
  lat: number;
  lng: number;
  hours: OpeningHours;
  listedSpend: number | null;
  picture: string;
  dishes: { name: string; picture: string }[];
  deal: { title: string; price: number; originalPrice: number } | null;
  reviewTexts: string[];
}

type Column =
  | 'name'
  | 'nameEn'
  | 'category'
  | 'tags'
  | 'address'
  | 'district'
  | 'lat'
  | 'lng'
  | 'hours'
  | 'spend'
  | 'picture'
  | 'dishes'
  | 'deal'
  | 'reviews';

function splitCell(cell: string): string[] {
  return cell === '' ? [] : cell.split(';');
}

function readCityFile(fileName: string, cityId: number, minorUnitsPerMajor: number): DemoMerchant[] {
  const text = readFileSync(new URL(`data/${fileName}`, import.meta.url), 'utf8');
  return Papa.parse<Record<Column, string>>(text, { header: true, delimiter: '|', skipEmptyLines: true }).data.map(
    (row) => {
      const [dealTitle, dealPrice, dealOriginalPrice] = splitCell(row.deal);
      return {
        name: row.name,
        nameEn: row.nameEn,
        cityId,
        categoryId: categoryIdSchema.parse(row.category),
        tags: splitCell(row.tags),
        address: row.address,
        district: row.district,
        lat: Number(row.lat),
        lng: Number(row.lng),
        hours: createDailyHours(
          ...splitCell(row.hours).map((interval) => ({ open: interval.slice(0, 5), close: interval.slice(6) })),
        ),
        listedSpend: Number(row.spend) * minorUnitsPerMajor || null,
        picture: row.picture,
        dishes: splitCell(row.dishes).map((dish) => {
          const [name = '', picture = ''] = dish.split('=');
          return { name, picture };
        }),
        deal: dealTitle
          ? {
              title: dealTitle,
              price: Number(dealPrice) * minorUnitsPerMajor,
              originalPrice: Number(dealOriginalPrice) * minorUnitsPerMajor,
            }
          : null,
        reviewTexts: splitCell(row.reviews),
      };
    },
  );
}

export function readDemoMerchants(): DemoMerchant[] {
  return [...readCityFile('shanghai.psv', SHANGHAI_CITY_ID, 100), ...readCityFile('kyoto.psv', KYOTO_CITY_ID, 1)];
}

import type { CategoryId } from '@tandian/contracts';

export const FINDER_CATEGORY_IDS: CategoryId[] = ['petrol_station', 'car_park', 'hospital', 'pharmacy'];

import type { MapService } from './mapService';

export const nativeMap: MapService = {};

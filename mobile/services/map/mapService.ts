import type { Bounds, Coordinates } from '@tandian/contracts';
import type { ComponentType, ReactElement, Ref } from 'react';

export const CAMERA_ANIMATION_MS = 350;

export interface MapMarker {
  /** Must change whenever `content` does, because a native map draws a marker once. */
  key: string;
  position: Coordinates;
  label: string;
  /** Centred on `position`. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapCamera {
  fitBounds(bounds: Bounds): void;
}

export interface MapViewProps {
  ref?: Ref<MapCamera>;
  /** Contains `{z}`, `{x}` and `{y}`. */
  tileUrlTemplate: string;
  initialBounds: Bounds;
  markers: MapMarker[];
  /** Called with the visible area after each movement. */
  onBoundsChange?: (bounds: Bounds) => void;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

import type { ComponentType, ReactElement } from 'react';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A centre, and the height and width of the visible area in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lonSpan: number;
}

export interface MapPoint extends Coordinates {
  id: string;
  /** Drawn centred on the coordinates. Later markers cover earlier ones. */
  pin: ReactElement;
}

export interface MapProps {
  region: MapRegion;
  markers: MapPoint[];
  isDark: boolean;
}

/** A street map that fills its parent. It takes no gestures, so the screen around it can scroll. */
export type MapComponent = ComponentType<MapProps>;

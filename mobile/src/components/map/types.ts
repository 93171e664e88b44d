import type { Area } from '@hanin/contract/meetups';
import type { Coordinates } from '@hanin/contract/regions';

export const MAP_HEIGHT = { shown: 180, picking: 280 } as const;

export interface PlaceMapProps {
  label: string;
  /** The region, whose centre and towns give bearings. */
  city: Coordinates & { id: string; name: string };
  /** An approximate circle, drawn when there is no pin. */
  area?: Area;
  pin?: Coordinates;
  /** Makes the map movable, and a tap a choice. */
  onPick?: (place: Coordinates) => void;
}

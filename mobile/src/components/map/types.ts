import type { Area } from '@hanin/contract/meetups';
import type { Coordinates } from '@hanin/contract/regions';

export const MAP_HEIGHT = { shown: 160, picking: 240 } as const;

export interface PlaceMapProps {
  label: string;
  /** The region's centre and name, for bearings. */
  city: Coordinates & { name: string };
  /** An approximate circle, drawn when there is no pin. */
  area?: Area;
  pin?: Coordinates;
  /** Makes the map movable, and a tap a choice. */
  onPick?: (place: Coordinates) => void;
}

import type { Area } from '@hanin/contract/meetups';
import type { Coordinates } from '@hanin/contract/regions';

/** About 1 km of latitude. */
const CELL_DEGREES = 0.009;
/** Half the diagonal of a cell, with room for rounding. */
const RADIUS_M = 750;

function cellCentre(degrees: number, cellSize: number): number {
  return Math.round((Math.floor(degrees / cellSize) + 0.5) * cellSize * 1e5) / 1e5;
}

/** The fixed grid cell that holds a place. Random noise would average out over many reads; this cannot. */
export function areaAround(place: Coordinates): Area {
  const lat = Math.max(-89.99, Math.min(89.99, cellCentre(place.lat, CELL_DEGREES)));
  const lng = cellCentre(place.lng, CELL_DEGREES / Math.cos((lat * Math.PI) / 180));
  return { lat, lng, radiusM: RADIUS_M };
}

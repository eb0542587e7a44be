import { computeBoundingBox, computeDistanceKm, type Coordinates } from '@cinque/core';

const BANDS_PER_DEGREE = 100;

export interface SpatialIndex<Item> {
  addItem: (item: Item) => void;
  listWithinRadius: (center: Coordinates, radiusKm: number) => Item[];
}

/** Groups items into bands of latitude, so that an import does not compare every pair of points. */
export function createSpatialIndex<Item extends Coordinates>(initialItems: Item[]): SpatialIndex<Item> {
  const bands = Array.from({ length: getBandIndex(90) + 1 }, (): Item[] => []);

  function addItem(item: Item): void {
    bands[getBandIndex(item.latitude)]?.push(item);
  }
  initialItems.forEach(addItem);

  return {
    addItem,
    listWithinRadius(center, radiusKm) {
      const { south, north, west, east } = computeBoundingBox(center, radiusKm);
      return bands
        .slice(getBandIndex(south), getBandIndex(north) + 1)
        .flatMap((band) => band.filter(({ longitude }) => longitude >= west && longitude <= east))
        .filter((item) => computeDistanceKm(center, item) <= radiusKm);
    },
  };
}

function getBandIndex(latitude: number): number {
  return Math.floor((latitude + 90) * BANDS_PER_DEGREE);
}

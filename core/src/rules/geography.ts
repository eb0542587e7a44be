export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A displacement on a flat projection, which is accurate at the scale of a city. */
export interface PlanarOffset {
  eastKm: number;
  northKm: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns a box that contains the circle. At a pole or the antimeridian, the box spans every longitude. */
export function computeBoundingBox(center: Coordinates, radiusKm: number): BoundingBox {
  const south = Math.max(-90, center.latitude - radiusKm / KM_PER_LATITUDE_DEGREE);
  const north = Math.min(90, center.latitude + radiusKm / KM_PER_LATITUDE_DEGREE);
  const halfWidth = radiusKm / Math.min(getKmPerLongitudeDegree(south), getKmPerLongitudeDegree(north));
  return Math.abs(center.longitude) + halfWidth > 180
    ? { south, north, west: -180, east: 180 }
    : { south, north, west: center.longitude - halfWidth, east: center.longitude + halfWidth };
}

export function computePlanarOffset(origin: Coordinates, point: Coordinates): PlanarOffset {
  return {
    eastKm: (point.longitude - origin.longitude) * getKmPerLongitudeDegree(origin.latitude),
    northKm: (point.latitude - origin.latitude) * KM_PER_LATITUDE_DEGREE,
  };
}

/** The inverse of `computePlanarOffset`. */
export function addPlanarOffset(origin: Coordinates, { eastKm, northKm }: PlanarOffset): Coordinates {
  return {
    latitude: origin.latitude + northKm / KM_PER_LATITUDE_DEGREE,
    longitude: origin.longitude + eastKm / getKmPerLongitudeDegree(origin.latitude),
  };
}

export function roundCoordinates({ latitude, longitude }: Coordinates, decimalCount: number): Coordinates {
  return {
    latitude: Number(latitude.toFixed(decimalCount)),
    longitude: Number(longitude.toFixed(decimalCount)),
  };
}

function getKmPerLongitudeDegree(latitude: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

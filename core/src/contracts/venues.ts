export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Venue extends Coordinates {
  id: string;
  name: string;
  address: string | null;
  cityName: string;
  /** An IANA time zone, in which the times of events at this venue are shown. */
  timeZone: string;
  /** True for a typed venue without a map pin, whose coordinates are those of its city. */
  isApproximate: boolean;
}

export type VenueErrorCode = 'VENUE_NOT_FOUND';

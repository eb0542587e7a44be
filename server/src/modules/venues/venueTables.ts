import type { Sport } from '@cinque/core';
import type { Generated } from 'kysely';

export interface VenueTables {
  venues: {
    id: Generated<string>;
    name: string;
    /** True if `name` is a label that the import built for an unnamed pitch. */
    isNameGenerated: Generated<boolean>;
    address: string | null;
    cityName: string;
    /** A tsvector, written with `buildSearchWords`. */
    searchWords: string;
    latitude: number;
    longitude: number;
    timeZone: string;
    isApproximate: Generated<boolean>;
    /** Empty if unknown, which passes every sport filter. */
    sports: Generated<Sport[]>;
    /** `list` is an imported pitch without an OpenStreetMap id; `manual` is typed by a user. */
    source: 'osm' | 'list' | 'manual';
    osmId: string | null;
    creatorId: string | null;
    /** Set for a typed venue only. */
    createdAt: Date | null;
  };
}

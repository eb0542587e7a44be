import type { Generated } from 'kysely';

export interface VenueTables {
  venues: {
    id: Generated<string>;
    name: string;
    address: string | null;
    cityName: string;
    latitude: number;
    longitude: number;
    timeZone: string;
    isApproximate: Generated<boolean>;
  };
}

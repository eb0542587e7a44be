export interface CityTables {
  cities: {
    /** The GeoNames id. */
    id: number;
    name: string;
    regionName: string | null;
    countryCode: string;
    latitude: number;
    longitude: number;
    population: number;
    timeZone: string;
  };
  cityNames: {
    /** A primary or alternate name, folded with `foldSearchText`. */
    searchName: string;
    cityId: number;
    countryCode: string;
    /** The part of the search score that does not depend on the query. */
    weight: number;
  };
}

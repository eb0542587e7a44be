import {
  type CityList,
  type CitySearchQuery,
  computeBoundingBox,
  type Coordinates,
  type EnclosingCity,
  foldSearchText,
  type Language,
  MIN_CITY_SEARCH_LENGTH,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { type CityRow, findCityRow, listCitiesByPrefix, listCitiesInBox, toCity } from './cityQueries';
import { chooseEnclosingCity, ENCLOSING_CITY_RADIUS_KM } from './enclosingCity';

const SUGGESTION_COUNT = 8;
const CANDIDATE_COUNT = 40;
const POSTCODE = /\b\d{4,}\b/;

const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const ITALIAN_COUNTRY_NAMES = new Intl.DisplayNames('it', { type: 'region' });

/** Searches by prefix. `text` may hold a postcode, and a region or country after a comma or in brackets. */
export async function searchCities(
  context: ServiceContext,
  { text, countryCode }: CitySearchQuery,
): Promise<CityList> {
  const [prefix = '', qualifier = ''] = text.replace(POSTCODE, '').split(/[,(]/).map(foldSearchText);
  if (prefix.length < MIN_CITY_SEARCH_LENGTH) {
    return { cities: [] };
  }
  const candidates = await listCitiesByPrefix(context.database, {
    prefix,
    countryCode,
    limit: CANDIDATE_COUNT,
  });
  const qualifiedCandidates = candidates.filter((city) => matchesQualifier(city, qualifier));
  // A qualifier that names nothing known, such as the province in "Bologna (BO)", is ignored.
  const cities = qualifiedCandidates.length > 0 ? qualifiedCandidates : candidates;
  return {
    cities: cities
      .slice(0, SUGGESTION_COUNT)
      .map((city) => ({ ...toCity(city), countryNames: getCountryNames(city) })),
  };
}

export async function findEnclosingCity(context: ServiceContext, point: Coordinates): Promise<EnclosingCity> {
  const cities = await listCitiesInBox(context.database, computeBoundingBox(point, ENCLOSING_CITY_RADIUS_KM));
  const city = chooseEnclosingCity(point, cities);
  return { city: city ? toCity(city) : null };
}

export async function getCityRow(context: ServiceContext, cityId: number): Promise<CityRow> {
  const city = await findCityRow(context.database, cityId);
  if (city === undefined) {
    throw new ApiError(404, 'CITY_NOT_FOUND', `city ${cityId} does not exist`);
  }
  return city;
}

function matchesQualifier(city: CityRow, qualifier: string): boolean {
  // Two letters are as likely a province or state as the start of a name: "(BO)" does not mean Bolivia.
  if (qualifier.length <= 2) {
    return false;
  }
  const names = [city.regionName, ...Object.values(getCountryNames(city))];
  return names.some((name) => foldSearchText(name ?? '').startsWith(qualifier));
}

function getCountryNames({ countryCode }: CityRow): Record<Language, string> {
  return {
    en: ENGLISH_COUNTRY_NAMES.of(countryCode) ?? countryCode,
    it: ITALIAN_COUNTRY_NAMES.of(countryCode) ?? countryCode,
  };
}

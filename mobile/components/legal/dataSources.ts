const CC_BY_LICENSE = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const ODBL_LICENSE = { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };

export const DATA_SOURCES = [
  {
    key: 'pitches',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    license: ODBL_LICENSE,
    icon: 'map',
    tone: 'success',
  },
  {
    key: 'bolognaPitches',
    name: 'Comune di Bologna',
    url: 'https://opendata.comune.bologna.it',
    license: CC_BY_LICENSE,
    icon: 'football',
    tone: 'primary',
  },
  {
    key: 'cities',
    name: 'GeoNames',
    url: 'https://www.geonames.org',
    license: CC_BY_LICENSE,
    icon: 'business',
    tone: 'accent',
  },
  {
    key: 'timeZones',
    name: 'Timezone Boundary Builder',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
    license: ODBL_LICENSE,
    icon: 'time',
    tone: 'warning',
  },
] as const;

export type DataSource = (typeof DATA_SOURCES)[number];

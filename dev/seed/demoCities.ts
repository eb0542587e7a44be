/** GeoNames ids. */
export const CITY_IDS = {
  bologna: 3181928,
  casalecchio: 3180224,
  ferrara: 3177090,
  forli: 3176746,
  imola: 3175537,
  london: 2643743,
  milan: 3173435,
  modena: 3173331,
  newYork: 5128581,
  parma: 3171457,
  rome: 3169070,
};

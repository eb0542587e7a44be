import { DEFAULT_SPORT, type Level, SPORTS } from '@cinque/core';
import type { ServiceContext } from '@cinque/server/context';
import { findOrCreateAccount, saveProfile } from '@cinque/server/modules/users/userService';

import { drawPortrait } from '../pictures/emblems';
import { uploadPicture } from '../pictures/uploadPicture';
import { getDemoEmail } from './demoAccounts';
import { CITY_IDS } from './demoCities';
import { getDemoName } from './demoNames';

const DEMO_USER_COUNT = 64;
const PORTRAIT_COUNT = 5;
const DEMO_LEVELS: Level[] = [3, 4, 3, 4, 5, 2, 3];
const { bologna, casalecchio, ferrara, imola, modena } = CITY_IDS;
const DEMO_HOME_CITY_IDS = [bologna, bologna, bologna, bologna, casalecchio, bologna, modena, imola, ferrara];

/** Returns the ids of the demo users, by user index. */
export function seedUsers(context: ServiceContext): Promise<string[]> {
  return Promise.all(
    Array.from({ length: DEMO_USER_COUNT }, async (_, userIndex) => {
      const { id } = await findOrCreateAccount(context, { email: getDemoEmail(userIndex), language: 'en' });
      await saveProfile(context, {
        userId: id,
        photoKey:
          userIndex < PORTRAIT_COUNT
            ? await uploadPicture(context, id, 'profile_photo', drawPortrait(userIndex))
            : null,
        displayName: getDemoName(userIndex),
        sports: SPORTS.filter((sport, sportIndex) => sport === DEFAULT_SPORT || sportIndex === userIndex % 5),
        level: DEMO_LEVELS[userIndex % DEMO_LEVELS.length] ?? 3,
        homeCityId: DEMO_HOME_CITY_IDS[userIndex % DEMO_HOME_CITY_IDS.length],
      });
      return id;
    }),
  );
}

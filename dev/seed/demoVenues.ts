import { suggestVenues } from '@cinque/server/modules/venues/venueSuggestions';

import type { SeedContext } from './seedContext';

/** A word in the name of a starter pitch. Baratti, Barca, Bernardi and Pilastro also have basketball and volleyball. */
export type DemoVenueName =
  | 'Arcoveggio'
  | 'Aretusi'
  | 'Baratti'
  | 'Barca'
  | 'Bernardi'
  | 'Bonzi'
  | 'Casteldebole'
  | 'Cavina'
  | 'Dozza'
  | 'Fassa'
  | 'Fossolo'
  | 'Lelli'
  | 'Lucchini'
  | 'Mario'
  | 'Pilastro'
  | 'Pizzoli'
  | 'Pontelungo'
  | 'Savena'
  | 'Tamburini';

export async function getDemoVenueId(context: SeedContext, name: DemoVenueName): Promise<string> {
  const { recent, nearby } = await suggestVenues(context, {
    userId: context.getUserId(0),
    text: `${name} Bologna`,
  });
  const venue = recent[0] ?? nearby[0];
  if (venue === undefined) {
    throw new Error(`no venue in Bologna matches name "${name}"`);
  }
  return venue.id;
}

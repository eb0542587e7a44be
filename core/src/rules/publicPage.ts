import type { TournamentDetail } from '../contracts/tournaments';

/** Returns the path of the web page that anyone can follow, or null for a private or draft tournament. */
export function getPublicPagePath({
  id,
  visibility,
  status,
}: Pick<TournamentDetail, 'id' | 'visibility' | 'status'>): string | null {
  return visibility === 'public' && status !== 'draft' ? `/live/${id}` : null;
}

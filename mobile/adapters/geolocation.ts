import type { Coordinates } from '@cinque/core';

export type PositionResult =
  | { status: 'found'; position: Coordinates }
  /** `undetermined`: the permission was never asked for. `unavailable`: it is granted, but there is no fix. */
  | { status: 'undetermined' | 'denied' | 'unavailable' };

export interface GeolocationAdapter {
  /** Shows the system prompt unless it was already answered. Resolves with whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Never prompts and never rejects. */
  getPosition: () => Promise<PositionResult>;
}

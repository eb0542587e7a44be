import { TEAM_COLORS } from '@cinque/core';

import { drawCrest, drawIdentityCard, drawPortrait } from './emblems';
import {
  drawAerialView,
  drawBallOnGrass,
  drawChangingRoom,
  drawNightMatch,
  drawSunset,
  drawTeamPhoto,
  drawTrophy,
} from './scenes';

export interface DemoPicture {
  title: string;
  drawSvg: () => string;
}

/** The pictures of the preview's photo library and of the demo data. */
export const DEMO_PICTURES = {
  teamPhoto: { title: 'Team photo', drawSvg: drawTeamPhoto },
  nightMatch: { title: 'Night match', drawSvg: drawNightMatch },
  sunset: { title: 'Sunset', drawSvg: drawSunset },
  ball: { title: 'Ball', drawSvg: drawBallOnGrass },
  aerialView: { title: 'Aerial view', drawSvg: drawAerialView },
  trophy: { title: 'Trophy', drawSvg: drawTrophy },
  changingRoom: { title: 'Changing room', drawSvg: drawChangingRoom },
  portrait: { title: 'Portrait', drawSvg: () => drawPortrait(1) },
  crest: { title: 'Crest', drawSvg: () => drawCrest(TEAM_COLORS.red, TEAM_COLORS.yellow) },
  identityCard: { title: 'Identity card', drawSvg: drawIdentityCard },
} satisfies Record<string, DemoPicture>;

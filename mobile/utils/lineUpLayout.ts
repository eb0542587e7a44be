import {
  getSmallerSide,
  type MatchDetail,
  type MatchParticipant,
  type MatchSide,
  SIDES,
  type Sport,
} from '@cinque/core';

/** An avatar and the name under it. */
export const SPOT_HEIGHT = 56;

const PITCH_PADDING = 10;
const EDGE_MARGIN = 3;
/** The vertical distance between the centres of two stacked spots. */
const ROW_HEIGHT = 64;
/** The same distance for spots in different columns, where no avatar is directly under a name. */
const STAGGERED_ROW_HEIGHT = 57;
/** The distance between the first and the last of the four rows of a landscape pitch. */
const OUTER_ROW_DISTANCE = ROW_HEIGHT + 2 * STAGGERED_ROW_HEIGHT;
const MAX_LANDSCAPE_SIDE_SIZE = 5;
const MAX_LINE_SIZE = 4;
const MAX_VOLLEYBALL_LINE_SIZE = 3;
const MAX_SPOT_WIDTH = 84;

/** The spots in each line from the own goal outward, indexed by the size of the side. */
const FORMATIONS = [
  [],
  [1],
  [1, 1],
  [1, 2],
  [1, 2, 1],
  [1, 2, 2],
  [1, 3, 2],
  [1, 3, 3],
  [1, 4, 3],
  [1, 3, 3, 2],
  [1, 4, 3, 2],
  [1, 4, 4, 2],
];

export interface LineUpSpot {
  key: string;
  side: MatchSide;
  /** Undefined for an open spot. */
  participant: MatchParticipant | undefined;
  left: number;
  top: number;
  width: number;
}

interface Pitch {
  width: number;
  height: number;
  /** Large sides need an upright pitch, with side A at the top. */
  isPortrait: boolean;
}

interface Point {
  x: number;
  y: number;
}

type LineUpMatch = Pick<MatchDetail, 'sport' | 'capacity' | 'participants'>;

/** Positions the players of both sides and the open spots on a pitch that is `width` points wide. */
export function layOutLineUp(match: LineUpMatch, width: number): Pitch & { spots: LineUpSpot[] } {
  const sides = SIDES.map((side) => {
    const spotCount = countSpots(match, side);
    return { side, spotCount, formation: getFormation(match.sport, spotCount) };
  });
  const lineCount = Math.max(...sides.map(({ formation }) => formation.length));
  const isPortrait = lineCount > 2 && sides.some(({ spotCount }) => spotCount > MAX_LANDSCAPE_SIDE_SIZE);
  const height = isPortrait
    ? 2 * (lineCount * ROW_HEIGHT + 2 * PITCH_PADDING)
    : OUTER_ROW_DISTANCE + SPOT_HEIGHT + 2 * PITCH_PADDING;
  const pitch = { width, height, isPortrait };

  const spots = sides.flatMap(({ side, formation }) => {
    const participants = match.participants.filter((participant) => participant.side === side);
    const listCenters = isPortrait ? listPortraitCenters : listLandscapeCenters;
    return listCenters(formation, side, pitch).map((center, index) => ({
      center,
      side,
      key: participants[index]?.id ?? `${side}${index}`,
      participant: participants[index],
    }));
  });
  const centers = spots.map(({ center }) => center);
  return {
    ...pitch,
    spots: spots.map(({ center, ...spot }) => ({ ...spot, ...getSpotFrame(center, centers, width) })),
  };
}

/** Counts the players of `side`, and the open spots that the next joins would give it. */
function countSpots({ capacity, participants }: LineUpMatch, side: MatchSide): number {
  const spots: { side: MatchSide }[] = [...participants];
  while (spots.length < capacity) {
    spots.push({ side: getSmallerSide(spots) });
  }
  return spots.filter((spot) => spot.side === side).length;
}

function getFormation(sport: Sport, spotCount: number): number[] {
  if (sport === 'volleyball' || sport === 'beach_volleyball') {
    return splitIntoLines(spotCount, MAX_VOLLEYBALL_LINE_SIZE);
  }
  return FORMATIONS[spotCount] ?? [1, ...splitIntoLines(spotCount - 1, MAX_LINE_SIZE)];
}

function splitIntoLines(spotCount: number, maxLineSize: number): number[] {
  const lineCount = Math.ceil(spotCount / maxLineSize);
  return Array.from({ length: lineCount }, (_, lineIndex) => Math.ceil((spotCount - lineIndex) / lineCount));
}

function listPortraitCenters(formation: number[], side: MatchSide, { width, height }: Pitch): Point[] {
  return formation.flatMap((lineSize, lineIndex) => {
    const goalDistance = PITCH_PADDING + (lineIndex + 0.5) * ROW_HEIGHT;
    const y = side === 'A' ? goalDistance : height - goalDistance;
    const gap = (width - 2 * EDGE_MARGIN) / Math.max(lineSize, 3);
    return spreadLine(lineSize, gap, width / 2).map((x) => ({ x, y }));
  });
}

/** A half fits two names side by side. The middle one of three lines therefore takes the outer rows. */
function listLandscapeCenters(formation: number[], side: MatchSide, { width, height }: Pitch): Point[] {
  const columnWidth = (width - 2 * EDGE_MARGIN) / 4;
  const lineGap = columnWidth / Math.max(1, formation.length - 1);
  const spotGaps = formation.length === 3 ? [ROW_HEIGHT, OUTER_ROW_DISTANCE, ROW_HEIGHT] : [];

  return spreadLine(formation.length, lineGap, EDGE_MARGIN + columnWidth).flatMap(
    (goalDistance, lineIndex) => {
      const x = side === 'A' ? goalDistance : width - goalDistance;
      const gap = spotGaps[lineIndex] ?? (height - 3 * PITCH_PADDING) / 3;
      return spreadLine(formation[lineIndex] ?? 0, gap, height / 2).map((y) => ({ x, y }));
    },
  );
}

/** Returns `count` coordinates that are `gap` apart and centred on `middle`. */
function spreadLine(count: number, gap: number, middle: number): number[] {
  return Array.from({ length: count }, (_, index) => middle + (index - (count - 1) / 2) * gap);
}

/** Returns the widest frame around `center` that stays on the pitch and clear of the spots beside it. */
function getSpotFrame(
  center: Point,
  allCenters: Point[],
  pitchWidth: number,
): Pick<LineUpSpot, 'left' | 'top' | 'width'> {
  const edgeDistance = Math.min(center.x, pitchWidth - center.x) - EDGE_MARGIN;
  const neighbourDistances = allCenters
    .filter((other) => other !== center && Math.abs(other.y - center.y) < SPOT_HEIGHT)
    .map((other) => Math.abs(other.x - center.x));
  const width = Math.min(MAX_SPOT_WIDTH, 2 * edgeDistance, ...neighbourDistances);
  return { left: center.x - width / 2, top: center.y - SPOT_HEIGHT / 2, width };
}

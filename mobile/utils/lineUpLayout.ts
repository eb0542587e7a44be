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

const PITCH_PADDING = 8;
const HALFWAY_CLEARANCE = 6;
const LANDSCAPE_HEIGHT = 216;
const PORTRAIT_LINE_DEPTH = 60;
const MAX_LANDSCAPE_SIDE_SIZE = 7;
const MAX_LINE_SIZE = 5;
const MAX_SPOT_WIDTH = 76;
// Alternate lines spread wider, which staggers the names of adjacent lines.
const NARROW_SPOT_GAP = 76;
const WIDE_SPOT_GAP = 114;
const STAGGERED_NAME_OVERHANG = 8;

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

type LineUpMatch = Pick<MatchDetail, 'sport' | 'capacity' | 'participants'>;

/** Positions the players of both sides and the open spots on a pitch that is `width` points wide. */
export function layOutLineUp(match: LineUpMatch, width: number): Pitch & { spots: LineUpSpot[] } {
  const sides = SIDES.map((side) => {
    const spotCount = countSpots(match, side);
    return { side, spotCount, formation: getFormation(match.sport, spotCount) };
  });
  const isPortrait = sides.some(({ spotCount }) => spotCount > MAX_LANDSCAPE_SIDE_SIZE);
  const lineCount = Math.max(...sides.map(({ formation }) => formation.length));
  const height = isPortrait
    ? 2 * (PITCH_PADDING + lineCount * PORTRAIT_LINE_DEPTH + HALFWAY_CLEARANCE)
    : LANDSCAPE_HEIGHT;
  const pitch = { width, height, isPortrait };

  const spots = sides.flatMap(({ side, formation }) => {
    const participants = match.participants.filter((participant) => participant.side === side);
    return listSpotFrames(formation, side, pitch).map((frame, index) => ({
      ...frame,
      side,
      key: participants[index]?.id ?? `${side}${index}`,
      participant: participants[index],
    }));
  });
  return { ...pitch, spots };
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
    return splitIntoLines(spotCount, spotCount > MAX_LANDSCAPE_SIDE_SIZE ? MAX_LINE_SIZE : 3);
  }
  return FORMATIONS[spotCount] ?? [1, ...splitIntoLines(spotCount - 1, MAX_LINE_SIZE)];
}

function splitIntoLines(spotCount: number, maxLineSize: number): number[] {
  const lineCount = Math.ceil(spotCount / maxLineSize);
  return Array.from({ length: lineCount }, (_, lineIndex) => Math.ceil((spotCount - lineIndex) / lineCount));
}

function listSpotFrames(
  formation: number[],
  side: MatchSide,
  { width, height, isPortrait }: Pitch,
): Pick<LineUpSpot, 'left' | 'top' | 'width'>[] {
  const [length, breadth] = isPortrait ? [height, width] : [width, height];
  const lineDepth = (length / 2 - PITCH_PADDING - HALFWAY_CLEARANCE) / formation.length;

  return formation.flatMap((lineSize, lineIndex) => {
    const goalDistance = PITCH_PADDING + (lineIndex + 0.5) * lineDepth;
    const lengthOffset = side === 'A' ? goalDistance : length - goalDistance;
    const gap = Math.min(
      lineIndex % 2 === 0 ? NARROW_SPOT_GAP : WIDE_SPOT_GAP,
      getMaxGap(lineSize, breadth, isPortrait),
    );
    const landscapeWidth = lineSize === 2 ? lineDepth + STAGGERED_NAME_OVERHANG : lineDepth;
    const spotWidth = Math.min(MAX_SPOT_WIDTH, isPortrait ? gap : landscapeWidth);

    return Array.from({ length: lineSize }, (_, index) => {
      const breadthOffset = breadth / 2 + (index - (lineSize - 1) / 2) * gap;
      const [x, y] = isPortrait ? [breadthOffset, lengthOffset] : [lengthOffset, breadthOffset];
      return { left: x - spotWidth / 2, top: y - SPOT_HEIGHT / 2, width: spotWidth };
    });
  });
}

/** Returns the largest distance between adjacent spots that keeps a line of `lineSize` on the pitch. */
function getMaxGap(lineSize: number, breadth: number, isPortrait: boolean): number {
  const innerBreadth = breadth - 3 * PITCH_PADDING;
  return isPortrait ? innerBreadth / lineSize : (innerBreadth - SPOT_HEIGHT) / Math.max(1, lineSize - 1);
}

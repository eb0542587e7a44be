import { shadeLayer } from './shapes';

type Point = [x: number, y: number];

/** Joints in units of about one centimetre, from a point on the ground. The far limb comes first. */
interface Pose {
  head: Point;
  chest: Point;
  pelvis: Point;
  arms: [shoulder: Point, elbow: Point, hand: Point][];
  legs: [knee: Point, ankle: Point, toe: Point][];
}

// prettier-ignore
const POSES = {
  shooting: {
    head: [0, -167], chest: [-4, -134], pelvis: [2, -94],
    arms: [[[8, -142], [37, -141], [65, -153]], [[-17, -141], [-37, -120], [-33, -92]]],
    legs: [[[26, -52], [30, -8], [48, -3]], [[-22, -55], [-62, -72], [-78, -61]]],
  },
  volleying: {
    head: [-27, -164], chest: [-21, -132], pelvis: [0, -96],
    arms: [[[-11, -141], [16, -148], [40, -164]], [[-33, -136], [-60, -124], [-80, -102]]],
    legs: [[[2, -52], [-10, -10], [7, -3]], [[43, -108], [84, -100], [101, -109]]],
  },
  running: {
    head: [-25, -165], chest: [-15, -134], pelvis: [0, -94],
    arms: [[[-21, -140], [-37, -115], [-62, -127]], [[-6, -141], [21, -128], [15, -101]]],
    legs: [[[19, -54], [60, -48], [66, -31]], [[-35, -65], [-29, -20], [-46, -11]]],
  },
  diving: {
    head: [62, -112], chest: [34, -94], pelvis: [0, -72],
    arms: [[[36, -106], [56, -130], [82, -148]], [[46, -90], [76, -102], [100, -122]]],
    legs: [[[-42, -62], [-78, -40], [-94, -44]], [[-22, -36], [-56, -10], [-50, 2]]],
  },
} satisfies Record<string, Pose>;

const SHORTS_COLOR = '#0F172A';

function interpolatePoint([startX, startY]: Point, [endX, endY]: Point, ratio: number): Point {
  return [startX + (endX - startX) * ratio, startY + (endY - startY) * ratio];
}

/** Draws a segment with round ends that tapers from `startRadius` to `endRadius`. */
function drawLimb(
  start: Point,
  end: Point,
  [startRadius, endRadius]: [number, number],
  color: string,
): string {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);
  const degrees = (Math.atan2(deltaY, deltaX) * 180) / Math.PI;
  const muscleRadius = startRadius * 1.25;
  return `<path transform="translate(${start.join(' ')}) rotate(${degrees})" fill="${color}"
    d="M0 ${-startRadius}Q${length / 3} ${-muscleRadius} ${length} ${-endRadius}a1 1 0 0 1 0 ${2 * endRadius}Q${length / 3} ${muscleRadius} 0 ${startRadius}a1 1 0 0 1 0 ${-2 * startRadius}Z"/>`;
}

interface Player {
  x: number;
  y: number;
  scale: number;
  pose: keyof typeof POSES;
  shirtColor: string;
  skinColor?: string;
  shirtNumber?: number;
}

/** Draws a whole figure, seen from behind. */
export function drawPlayer({
  x,
  y,
  scale,
  pose,
  shirtColor,
  skinColor = '#D9A074',
  shirtNumber,
}: Player): string {
  const { head, chest, pelvis, arms, legs }: Pose = POSES[pose];
  const legShapes = legs.flatMap(([knee, ankle, toe]) => [
    drawLimb(pelvis, knee, [10, 6], skinColor),
    drawLimb(knee, ankle, [5.8, 3], skinColor),
    drawLimb(interpolatePoint(knee, ankle, 0.28), ankle, [6.2, 3.4], shirtColor),
    drawLimb(ankle, toe, [4.6, 2.4], SHORTS_COLOR),
  ]);
  const shorts = legs.map(
    ([knee]) =>
      `<path d="M${pelvis.join(' ')}L${interpolatePoint(pelvis, knee, 0.62).join(' ')}" stroke="${SHORTS_COLOR}" stroke-width="24" stroke-linecap="butt"/>`,
  );
  const armShapes = arms.flatMap(([shoulder, elbow, hand]) => [
    drawLimb(shoulder, elbow, [5.5, 4], skinColor),
    drawLimb(elbow, hand, [4, 2.2], skinColor),
    drawLimb(hand, interpolatePoint(elbow, hand, 1.22), [3.2, 2], skinColor),
    drawLimb(shoulder, interpolatePoint(shoulder, elbow, 0.4), [7, 6.2], shirtColor),
  ]);
  const figure = shadeLayer(
    5,
    ...legShapes,
    ...shorts,
    `<circle cx="${pelvis[0]}" cy="${pelvis[1]}" r="15" fill="${SHORTS_COLOR}"/>`,
    drawLimb(chest, head, [5, 5], skinColor),
    drawLimb(chest, interpolatePoint(chest, pelvis, 0.72), [17, 14.5], shirtColor),
    ...armShapes,
    `<g transform="translate(${head.join(' ')})"><ellipse rx="9.5" ry="12" fill="${skinColor}"/><ellipse cx="-1.5" cy="-3.5" rx="10" ry="10.5" fill="#1C1020"/></g>`,
    `<text x="${chest[0] + 1}" y="${chest[1] + 16}" font-size="19" text-anchor="middle" fill="#FFF">${shirtNumber ?? ''}</text>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})"><ellipse cy="1" rx="58" ry="6" opacity=".28"/>${figure}</g>`;
}

const SKIN_COLORS = ['#E8B48C', '#F3C9A5', '#C98B5E', '#E3A87E', '#7A4A2B'];
const HAIR_COLORS = ['#2B1A12', '#8A4B1F', '#111827', '#B7791F'];

/** Draws a head and shoulders, with the face centred on the origin. Odd indexes have long hair. */
export function drawPerson(personIndex: number, shirtColor: string): string {
  const skinColor = SKIN_COLORS[personIndex % SKIN_COLORS.length];
  const hairColor = HAIR_COLORS[personIndex % HAIR_COLORS.length];
  const longHair = `<path d="M-66 96Q-84-84 0-84T66 96Z" fill="${hairColor}"/>`;
  const beard = `<path d="M-50 4Q-48 68 0 70T50 4Q40 30 22 22H-22Q-40 30-50 4" fill="${hairColor}"/>`;
  return `${personIndex % 2 === 1 ? longHair : ''}
    <path d="M-118 420V170Q-116 100-28 86H28Q116 100 118 170V420Z" fill="${shirtColor}" stroke="#000" stroke-opacity=".18" stroke-width="3"/>
    <path d="M28 86Q116 100 118 170V420H56Q92 200 28 86" opacity=".14"/>
    <path d="M-78 190V420M78 190V420" stroke="#000" opacity=".18" stroke-width="5"/>
    <path d="M-22 40V88L0 116L22 88V40Z" fill="${skinColor}"/><path d="M-22 50V70Q0 88 22 70V50Z" opacity=".14"/>
    <path d="M-28 88L0 120L28 88" fill="none" stroke="#FBBF24" stroke-width="9"/><path d="M34 150h26v18l-13 12l-13-12Z" fill="#FBBF24"/>
    <g fill="${skinColor}"><ellipse rx="50" ry="62"/><circle cx="-50" cy="4" r="10"/><circle cx="50" cy="4" r="10"/></g>
    <path d="M20-56A50 62 0 0 1 0 62Q56 20 20-56" fill="#7C2D12" opacity=".12"/>
    <path d="M-53-4Q-64-76 0-76T53-4Q46-32 30-40Q-10-24-40-36Q-48-22-53-4" fill="${hairColor}"/>
    ${personIndex % 4 === 2 ? beard : ''}
    <path d="M-30-14q10-6 19-1M30-14q-10-6-19-1" fill="none" stroke="${hairColor}" stroke-width="4"/>
    <circle cx="-20" r="4.5" fill="#1F2937"/><circle cx="20" r="4.5" fill="#1F2937"/>
    <path d="M-6 18q6 5 12 0" fill="none" stroke="#000" opacity=".25" stroke-width="3"/><path d="M-19 31Q0 54 19 31Z" fill="#FFF"/>`;
}

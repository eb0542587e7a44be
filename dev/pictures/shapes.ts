export function drawSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" font-family="sans-serif" font-weight="bold" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns a pseudo-random number from 0 to 1 that depends only on `seed`, so that pictures are reproducible. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1 + 3) * 43758.5453) % 1;
}

function drawStops(colors: string[]): string {
  return colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');
}

/** Fills the full width from `top` to `bottom` with a vertical gradient. */
export function drawGradient(top: number, bottom: number, colors: string[]): string {
  return `<linearGradient id="gradient${top}" x2="0" y2="1">${drawStops(colors)}</linearGradient>
    <rect y="${top}" width="100%" height="${bottom - top}" fill="url(#gradient${top})"/>`;
}

export function drawGlow(x: number, y: number, radius: number, color: string): string {
  return `<radialGradient id="glow${x}"><stop stop-color="${color}"/><stop offset=".25" stop-color="${color}" stop-opacity=".35"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow${x})"/>`;
}

export function drawBall(x: number, y: number, radius: number): string {
  const panels = repeatShape(
    5,
    (index) => `<g transform="rotate(${index * 72})">
    <path d="M0-34V-62M33-80L66-56" stroke="#64748B" stroke-width="2"/>
    <path d="M0-62L33-80L22-97Q0-103-22-97L-33-80Z" fill="#0F172A"/></g>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${radius / 100})">
    <radialGradient id="shade" cx=".35" cy=".3" r=".8"><stop offset=".3" stop-color="#020617" stop-opacity="0"/><stop offset="1" stop-color="#020617" stop-opacity=".65"/></radialGradient>
    <circle r="100" fill="#F8FAFC"/>
    <g transform="rotate(14)">${panels}<path d="M0-34L32-11L20 28H-20L-32-11Z" fill="#FF3E00"/></g>
    <circle r="100" fill="url(#shade)"/></g>`;
}

/** Draws a goal of 300 by 200 units whose left post stands at `x`, `y`. */
export function drawGoal(x: number, y: number, scale: number, color: string): string {
  const net =
    repeatShape(15, (index) => `M${index * 20} 0V-200`) + repeatShape(10, (index) => `M0 ${-index * 20}H300`);
  return `<g transform="translate(${x} ${y}) scale(${scale})" stroke="${color}" fill="none">
    <path d="${net}" opacity=".45" stroke-width="1.5"/><path d="M0 0V-200H300V0" stroke-width="9"/></g>`;
}

const POSES = {
  kicking: { arms: 'M-62-128L-38-160L-8-158L24-146L52-160', legs: 'M-22 0L-14-48L0-92L48-76L92-96' },
  running: { arms: 'M-46-104L-42-138L-8-158L20-130L48-144', legs: 'M-66-36L-22-48L0-92L32-54L26 0' },
  cheering: { arms: 'M-58-226L-42-184L-8-158L28-184L44-226', legs: 'M-30 0L-18-48L0-92L20-48L30 0' },
};

interface Player {
  x: number;
  y: number;
  scale: number;
  pose: keyof typeof POSES;
  shirtColor: string;
  skinColor?: string;
}

export function drawPlayer({ x, y, scale, pose, shirtColor, skinColor = '#D9A074' }: Player): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="none">
    <ellipse cy="8" rx="64" ry="9" fill="#000" opacity=".28"/>
    <path d="${POSES[pose].legs}" stroke="${skinColor}" stroke-width="18"/>
    <path d="${POSES[pose].legs}" stroke="#0F172A" stroke-width="25" stroke-dasharray="0 70 54 200" stroke-linecap="butt"/>
    <path d="${POSES[pose].arms}" stroke="${skinColor}" stroke-width="13"/>
    <path d="M-7-150L-1-108" stroke="${shirtColor}" stroke-width="42"/>
    <circle cx="-8" cy="-192" r="18" fill="${skinColor}"/><path d="M-27-191A19 19 0 0 1 10-199Q-10-202-27-191" fill="#1C1020"/></g>`;
}

/** Draws the roofs and the Two Towers of Bologna above the line `y`. */
export function drawSkyline(y: number, color: string): string {
  const roofs = repeatShape(20, (index) => `M${index * 62} 1v${-50 - getNoise(index) * 70}l32-18l32 18V1Z`);
  return `<path transform="translate(0 ${y})" fill="${color}" d="${roofs}M296 0L310-380H304V-404H316V-428L328-446L340-428V-404H352V-380H346L356 0ZM384 0L366-226L410-230L434 0ZM500 0V-130Q502-186 546-194V-222H558V-194Q602-186 604-130V0Z"/>`;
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
    <path d="M-78 190V420M78 190V420" stroke="#000" opacity=".18" stroke-width="5"/>
    <path d="M-22 40V88L0 116L22 88V40Z" fill="${skinColor}"/><path d="M-22 50V70Q0 88 22 70V50Z" opacity=".14"/>
    <path d="M-28 88L0 120L28 88" fill="none" stroke="#FBBF24" stroke-width="9"/><path d="M34 150h26v18l-13 12l-13-12Z" fill="#FBBF24"/>
    <g fill="${skinColor}"><ellipse rx="50" ry="62"/><circle cx="-50" cy="4" r="10"/><circle cx="50" cy="4" r="10"/></g>
    <path d="M-53-4Q-64-76 0-76T53-4Q46-32 30-40Q-10-24-40-36Q-48-22-53-4" fill="${hairColor}"/>
    ${personIndex % 4 === 2 ? beard : ''}
    <path d="M-30-14q10-6 19-1M30-14q-10-6-19-1" fill="none" stroke="${hairColor}" stroke-width="4"/>
    <circle cx="-20" r="4.5" fill="#1F2937"/><circle cx="20" r="4.5" fill="#1F2937"/>
    <path d="M-6 18q6 5 12 0" fill="none" stroke="#000" opacity=".25" stroke-width="3"/><path d="M-19 31Q0 54 19 31Z" fill="#FFF"/>`;
}

import { drawPerson, drawPlayer } from './people';
import {
  blurLayer,
  drawBall,
  drawGlow,
  drawGoal,
  drawGradient,
  drawSkyline,
  drawSvg,
  drawVignette,
  getNoise,
  repeatShape,
  shadeLayer,
} from './shapes';

const WIDTH = 1200;
const HEIGHT = 900;
const RED = '#DC2626';
const WHITE = '#F8FAFC';

function drawScene(...layers: string[]): string {
  return drawSvg(WIDTH, HEIGHT, layers.join('') + drawVignette());
}

/** Draws flecks of turf below `top`, which grow towards the viewer. */
function drawTurf(top: number): string {
  const drawFlecks = (seed: number): string =>
    repeatShape(900, (index) => {
      const nearness = getNoise(seed + index + 0.5);
      return `M${Math.round(getNoise(seed + index) * WIDTH)} ${Math.round(top + nearness * (HEIGHT - top))}l${(index % 5) - 2} ${-Math.ceil(nearness * 12)}`;
    });
  return `<g stroke-width="2" stroke-opacity=".14"><path d="${drawFlecks(0)}" stroke="#ECFCCB"/><path d="${drawFlecks(1000)}" stroke="#000"/></g>`;
}

function drawClouds(color: string): string {
  return blurLayer(
    12,
    repeatShape(
      22,
      (index) =>
        `<ellipse cx="${getNoise(index) * WIDTH}" cy="${50 + index * 17}" rx="${70 + getNoise(index + 9) * 190}" ry="${6 + getNoise(index + 30) * 16}" fill="${color}" fill-opacity=".35"/>`,
    ),
  );
}

function drawBokeh(): string {
  return repeatShape(
    26,
    (index) =>
      `<circle cx="${getNoise(index) * WIDTH}" cy="${getNoise(index + 40) * 460}" r="${24 + getNoise(index + 80) * 56}" fill="#FEF9C3" opacity="${0.05 + getNoise(index + 7) * 0.2}"/>`,
  );
}

function drawFloodlight(x: number, y: number): string {
  const lamps = repeatShape(
    6,
    (index) =>
      `<circle cx="${x - 26 + (index % 3) * 26}" cy="${y - 12 + Math.floor(index / 3) * 24}" r="10" fill="#FFF"/>`,
  );
  return `<path d="M${x} ${y}V500" stroke="#334155" stroke-width="9"/>${drawGlow(x, y, 360, '#E0F2FE')}${lamps}`;
}

export function drawNightMatch(): string {
  return drawScene(
    drawGradient(0, 500, ['#020617', '#172554', '#1E40AF']),
    blurLayer(
      4,
      drawSkyline(506, '#0B1535'),
      repeatShape(
        40,
        (index) =>
          `<circle cx="${getNoise(index) * WIDTH}" cy="${450 + getNoise(index + 60) * 40}" r="4" fill="#FCD34D"/>`,
      ),
    ),
    drawGradient(500, HEIGHT, ['#16A34A', '#065F46']),
    repeatShape(
      6,
      (index) =>
        `<path d="M${index * 220} 500h110L${index * 560 - 640} 900h-280Z" fill="#FFF" opacity=".06"/>`,
    ),
    '<path d="M0 530H1200M380 530Q250 640 700 640T1020 530" fill="none" stroke="#FFF" opacity=".7" stroke-width="5"/>',
    drawTurf(500),
    drawFloodlight(190, 130),
    drawFloodlight(1010, 130),
    blurLayer(
      1,
      drawGoal(570, 530, 0.85, WHITE),
      drawPlayer({ x: 700, y: 545, scale: 0.85, pose: 'diving', shirtColor: '#FBBF24' }),
    ),
    drawPlayer({ x: 950, y: 690, scale: 1.45, pose: 'running', shirtColor: WHITE, skinColor: '#7A4A2B' }),
    '<ellipse cx="590" cy="812" rx="42" ry="9" opacity=".3"/>',
    drawBall(584, 780, 34),
    drawPlayer({ x: 400, y: 830, scale: 2.7, pose: 'shooting', shirtColor: RED, shirtNumber: 10 }),
  );
}

export function drawSunset(): string {
  const silhouette = { shirtColor: '#0F172A', skinColor: '#0F172A' };
  return drawScene(
    drawGradient(0, 720, ['#312E81', '#BE185D', '#F97316', '#FDE68A']),
    drawGlow(700, 540, 520, '#FEF3C7'),
    blurLayer(6, '<circle cx="700" cy="570" r="70" fill="#FFFBEB"/>'),
    drawClouds('#FDBA74'),
    blurLayer(3, drawSkyline(726, '#831843')),
    drawGradient(720, HEIGHT, ['#4A1238', '#0F172A']),
    drawGoal(900, 790, 1.2, '#0F172A'),
    drawPlayer({ x: 620, y: 830, scale: 2.9, pose: 'volleying', ...silhouette }),
    '<circle cx="950" cy="440" r="34" fill="#0F172A"/>',
  );
}

export function drawBallOnGrass(): string {
  return drawScene(
    drawGradient(0, HEIGHT, ['#041C2E', '#082F49', '#0E5A70', '#2A8C8C', '#3FA652', '#1F7A38', '#14532D']),
    blurLayer(
      9,
      drawBokeh(),
      '<path d="M760 560h40L620 900H380Z" fill="#FFF" opacity=".8"/><ellipse cx="640" cy="745" rx="270" ry="40" opacity=".35"/>',
    ),
    drawBall(600, 500, 250),
    repeatShape(
      1100,
      (index) =>
        `<path d="M${getNoise(index) * WIDTH} ${770 + index * 0.16}q4-40 ${getNoise(index + 500) * 44 - 18}-74q-4 40 ${24 - getNoise(index + 500) * 44} 74Z" fill="hsl(${105 + (index % 35)},55%,${Math.round(20 + getNoise(index + 900) * 24)}%)"/>`,
    ),
  );
}

export function drawAerialView(): string {
  const players = repeatShape(
    10,
    (index) => `<g transform="translate(${190 + index * 88} ${240 + getNoise(index + 3) * 420})">
    <path transform="rotate(35)" d="M0-10L44-4H76L58-22M0 10L44 4H76L62 24M76 0H94" fill="none" stroke="#000" opacity=".3" stroke-width="11"/>
    <g transform="rotate(${index * 70})"><path d="M0-6H24M0 6H-22" stroke="#0F172A" stroke-width="8"/><path d="M0-16L-15-21M0 16L16 19" stroke="#D9A074" stroke-width="6"/>
    <ellipse rx="10" ry="19" fill="${index % 2 === 0 ? '#FBBF24' : WHITE}"/><circle cx="2" r="8" fill="#2B1A12"/></g></g>`,
  );
  return drawScene(
    drawGradient(0, HEIGHT, ['#C2623A', '#8A3B1E']),
    `<g transform="rotate(-18 600 450)"><rect x="100" y="170" width="1000" height="560" fill="#0369A1"/>
      <g fill="none" stroke="#FFF" stroke-width="7"><circle cx="600" cy="450" r="92" fill="#0284C7"/>
      <path d="M100 280a170 170 0 0 1 0 340M1100 280a170 170 0 0 0 0 340" fill="#0284C7"/>
      <path d="M100 170H1100V730H100ZM600 170V730M100 400H62V500H100M1100 400h38V500H1100"/></g>
      ${players}${drawBall(660, 410, 12)}</g>`,
    shadeLayer(
      16,
      repeatShape(
        400,
        (index) =>
          `<circle cx="${(index % 2) * 900 + getNoise(index) * 300}" cy="${(index % 2) * 880 + getNoise(index + 20) * 170 - getNoise(index) * 130}" r="${9 + getNoise(index + 5) * 22}" fill="hsl(125,45%,${Math.round(12 + index / 30 + getNoise(index + 7) * 10)}%)"/>`,
      ),
    ),
  );
}

export function drawTrophy(): string {
  const confettiColors = ['#FF3E00', '#00E5FF', '#FFC400', WHITE];
  return drawScene(
    drawGradient(0, HEIGHT, ['#1E1B4B', '#4C1D95', '#0F172A']),
    blurLayer(7, drawBokeh()),
    drawGlow(600, 380, 520, '#FDE68A'),
    `<linearGradient id="gold"><stop stop-color="#B45309"/><stop offset=".3" stop-color="#FEF08A"/><stop offset=".6" stop-color="#FBBF24"/><stop offset="1" stop-color="#92400E"/></linearGradient>
    <path d="M450 240H350Q340 420 510 440M750 240H850Q860 420 690 440" fill="none" stroke="#F59E0B" stroke-width="26"/>
    <path d="M430 180H770Q780 480 630 530Q620 630 700 670H500Q580 630 570 530Q420 480 430 180Z" fill="url(#gold)"/>
    <ellipse cx="600" cy="180" rx="170" ry="22" fill="#92400E" stroke="#FDE68A" stroke-width="8"/>
    <path d="M600 270l21 46l50 5l-37 34l10 49l-44-25l-44 25l10-49l-37-34l50-5Z" fill="#B45309"/>
    <rect y="780" width="1200" height="120" fill="#020617"/><rect x="450" y="668" width="300" height="126" rx="12" fill="#292524"/>
    <rect x="520" y="706" width="160" height="48" rx="6" fill="url(#gold)"/>`,
    repeatShape(
      60,
      (index) =>
        `<rect width="22" height="9" transform="translate(${getNoise(index) * WIDTH} ${getNoise(index + 200) * 860}) rotate(${index * 47})" fill="${confettiColors[index % confettiColors.length]}"/>`,
    ),
  );
}

export function drawChangingRoom(): string {
  const shirts = [4, 10, 9].map(
    (shirtNumber, index) => `<g transform="translate(${210 + index * 390} 210)">
    <path d="M0 0V-50" stroke="#CBD5E1" stroke-width="8"/>
    <path d="M-44 0Q0 30 44 0L124 30L178 150L120 176L100 136V420H-100V136L-120 176L-178 150L-124 30Z" fill="${RED}" stroke="#7F1D1D" stroke-width="4"/>
    <path d="M-44 2Q0 32 44 2M174 150L122 173M-174 150L-122 173" fill="none" stroke="#FBBF24" stroke-width="13"/>
    <text y="120" font-size="30" text-anchor="middle" fill="#FFF">PRATELLO</text>
    <text y="280" font-size="120" text-anchor="middle" fill="#FFF">${shirtNumber}</text>
    ${blurLayer(7, '<path d="M-92 60Q-56 240-72 412M88 60Q46 250 62 412M-8 290Q-20 350-12 412" fill="none" stroke="#450A0A" stroke-opacity=".4" stroke-width="12"/>')}</g>`,
  );
  return drawScene(
    drawGradient(0, HEIGHT, ['#334155', '#020617']),
    repeatShape(
      20,
      (index) => `<path d="M${index * 65 + 15} 0V760" stroke="#000" opacity=".25" stroke-width="4"/>`,
    ),
    repeatShape(3, (index) => drawGlow(210 + index * 390, 40, 380, '#FDE68A')),
    '<path d="M0 160H1200" stroke="#94A3B8" stroke-width="12"/>',
    shadeLayer(26, ...shirts),
    drawGradient(760, 820, ['#D97706', '#78350F']),
    drawBall(800, 700, 72),
  );
}

export function drawTeamPhoto(): string {
  return drawScene(
    drawGradient(0, 520, ['#0284C7', '#BAE6FD']),
    drawClouds('#FFF'),
    drawGradient(520, HEIGHT, ['#4D9F45', '#166534']),
    blurLayer(7, drawSkyline(530, '#C08A66')),
    drawTurf(540),
    blurLayer(3, drawGoal(150, 760, 3, WHITE)),
    repeatShape(
      4,
      (index) => `<g transform="translate(${285 + index * 210} 370) scale(.98)">
      <path d="M-92 410H92V560H-92Z" fill="#0F172A"/>${drawPerson(index + 4, index === 0 ? '#0F766E' : '#B91C1C')}</g>`,
    ),
    repeatShape(
      3,
      (index) =>
        `<g transform="translate(${370 + index * 230} 590) scale(1.08)">${drawPerson(index + 1, RED)}</g>`,
    ),
  );
}

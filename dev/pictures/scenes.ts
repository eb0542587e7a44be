import {
  drawBall,
  drawGlow,
  drawGoal,
  drawGradient,
  drawPerson,
  drawPlayer,
  drawSkyline,
  drawSvg,
  getNoise,
  repeatShape,
} from './shapes';

const WIDTH = 1200;
const HEIGHT = 900;
const RED = '#DC2626';
const WHITE = '#F8FAFC';

function drawScene(...layers: string[]): string {
  return drawSvg(WIDTH, HEIGHT, layers.join(''));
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
    drawSkyline(500, '#0B1535'),
    drawGradient(500, HEIGHT, ['#16A34A', '#065F46']),
    repeatShape(
      6,
      (index) =>
        `<path d="M${index * 220} 500h110L${index * 560 - 640} 900h-280Z" fill="#FFF" opacity=".06"/>`,
    ),
    '<path d="M0 530H1200M380 530Q250 640 700 640T1020 530" fill="none" stroke="#FFF" opacity=".7" stroke-width="5"/>',
    drawFloodlight(190, 130),
    drawFloodlight(1010, 130),
    drawGoal(570, 530, 0.85, WHITE),
    drawPlayer({ x: 700, y: 550, scale: 0.7, pose: 'cheering', shirtColor: '#FBBF24' }),
    drawPlayer({ x: 920, y: 690, scale: 1.15, pose: 'running', shirtColor: WHITE, skinColor: '#7A4A2B' }),
    drawPlayer({ x: 360, y: 820, scale: 1.8, pose: 'kicking', shirtColor: RED }),
    drawBall(590, 600, 34),
  );
}

export function drawSunset(): string {
  const silhouette = { shirtColor: '#0F172A', skinColor: '#0F172A' };
  return drawScene(
    drawGradient(0, 720, ['#312E81', '#BE185D', '#F97316', '#FDE68A']),
    drawGlow(700, 540, 520, '#FEF3C7'),
    '<circle cx="700" cy="540" r="96" fill="#FFFBEB"/>',
    repeatShape(
      7,
      (index) =>
        `<rect x="${getNoise(index) * 1000}" y="${90 + index * 52}" width="${180 + getNoise(index + 9) * 220}" height="16" rx="8" fill="#FFF" opacity=".13"/>`,
    ),
    drawSkyline(720, '#831843'),
    drawGradient(720, HEIGHT, ['#4A1238', '#0F172A']),
    drawGoal(860, 790, 1.2, '#0F172A'),
    drawPlayer({ x: 540, y: 800, scale: 2.1, pose: 'kicking', ...silhouette }),
    drawBall(830, 440, 36),
  );
}

export function drawBallOnGrass(): string {
  return drawScene(
    drawGradient(0, 560, ['#082F49', '#0E7490', '#5EEAD4']),
    repeatShape(
      26,
      (index) =>
        `<circle cx="${getNoise(index) * WIDTH}" cy="${getNoise(index + 40) * 460}" r="${24 + getNoise(index + 80) * 56}" fill="#FEF9C3" opacity="${0.05 + getNoise(index + 7) * 0.2}"/>`,
    ),
    drawGradient(560, HEIGHT, ['#22C55E', '#14532D']),
    '<path d="M760 560h40L620 900H380Z" fill="#FFF" opacity=".8"/><ellipse cx="640" cy="745" rx="270" ry="40" opacity=".35"/>',
    drawBall(600, 500, 250),
    repeatShape(
      420,
      (index) =>
        `<path d="M${getNoise(index) * WIDTH} ${750 + index * 0.42}q4-40 ${getNoise(index + 500) * 44 - 18}-74q-4 40 ${28 - getNoise(index + 500) * 44} 74Z" fill="hsl(135,60%,${Math.round(20 + getNoise(index + 900) * 24)}%)"/>`,
    ),
  );
}

export function drawAerialView(): string {
  const players = repeatShape(
    10,
    (index) => `<g transform="translate(${190 + index * 88} ${240 + getNoise(index + 3) * 420})">
    <path d="M0 0l58 40" stroke="#000" opacity=".25" stroke-width="22"/>
    <ellipse rx="15" ry="24" fill="${index % 2 === 0 ? '#FBBF24' : WHITE}"/><circle r="11" fill="#2B1A12"/></g>`,
  );
  return drawScene(
    drawGradient(0, HEIGHT, ['#EA580C', '#9A3412']),
    `<g transform="rotate(-18 600 450)"><rect x="100" y="170" width="1000" height="560" fill="#0369A1"/>
      <g fill="none" stroke="#FFF" stroke-width="7"><circle cx="600" cy="450" r="92" fill="#0284C7"/>
      <path d="M100 280a170 170 0 0 1 0 340M1100 280a170 170 0 0 0 0 340" fill="#0284C7"/>
      <path d="M100 170H1100V730H100ZM600 170V730M100 400H62V500H100M1100 400h38V500H1100"/></g>
      ${players}${drawBall(660, 410, 12)}</g>`,
    repeatShape(
      16,
      (index) =>
        `<circle cx="${(index % 2) * 900 + getNoise(index) * 300}" cy="${(index % 2) * 820 + getNoise(index + 20) * 90}" r="${50 + getNoise(index + 5) * 40}" fill="hsl(145,60%,${16 + index}%)"/>`,
    ),
  );
}

export function drawTrophy(): string {
  const confettiColors = ['#FF3E00', '#00E5FF', '#FFC400', WHITE];
  return drawScene(
    drawGradient(0, HEIGHT, ['#1E1B4B', '#4C1D95', '#0F172A']),
    repeatShape(
      12,
      (index) =>
        `<path d="M600 400L520-500H680Z" transform="rotate(${index * 30} 600 400)" fill="#FFF" opacity=".05"/>`,
    ),
    drawGlow(600, 380, 520, '#FDE68A'),
    `<linearGradient id="gold"><stop stop-color="#B45309"/><stop offset=".3" stop-color="#FEF08A"/><stop offset=".6" stop-color="#FBBF24"/><stop offset="1" stop-color="#92400E"/></linearGradient>
    <path d="M450 240H350Q340 420 510 440M750 240H850Q860 420 690 440" fill="none" stroke="#F59E0B" stroke-width="26"/>
    <path d="M430 180H770Q780 480 630 530Q620 630 700 670H500Q580 630 570 530Q420 480 430 180Z" fill="url(#gold)"/>
    <ellipse cx="600" cy="180" rx="170" ry="22" fill="#92400E" stroke="#FDE68A" stroke-width="8"/>
    <path d="M600 270l21 46l50 5l-37 34l10 49l-44-25l-44 25l10-49l-37-34l50-5Z" fill="#B45309"/>
    <rect y="780" width="1200" height="120" fill="#020617"/><rect x="450" y="668" width="300" height="126" rx="12" fill="#292524"/>
    <rect x="520" y="706" width="160" height="48" rx="6" fill="url(#gold)"/>`,
    repeatShape(
      110,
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
    <text y="270" font-size="128" text-anchor="middle" fill="#FFF">${shirtNumber}</text></g>`,
  );
  return drawScene(
    drawGradient(0, HEIGHT, ['#334155', '#020617']),
    repeatShape(
      20,
      (index) => `<path d="M${index * 65 + 15} 0V760" stroke="#000" opacity=".25" stroke-width="4"/>`,
    ),
    repeatShape(3, (index) => drawGlow(210 + index * 390, 40, 380, '#FDE68A')),
    '<path d="M0 160H1200" stroke="#94A3B8" stroke-width="12"/>',
    ...shirts,
    drawGradient(760, 820, ['#D97706', '#78350F']),
    drawBall(800, 700, 72),
  );
}

export function drawTeamPhoto(): string {
  return drawScene(
    drawGradient(0, 520, ['#0284C7', '#BAE6FD']),
    drawSkyline(520, '#C2703D'),
    drawGradient(520, HEIGHT, ['#22C55E', '#166534']),
    drawGoal(150, 760, 3, WHITE),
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

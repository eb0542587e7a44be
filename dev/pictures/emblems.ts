import { drawPerson } from './people';
import { drawGlow, drawGradient, drawSvg, drawVignette, repeatShape } from './shapes';

const EDGE_PIXELS = 512;
const CARD_FIELDS = [
  { label: 'PLACE OF BIRTH', value: 'BOLOGNA (BO)' },
  { label: 'NATIONALITY', value: 'ITALIAN' },
  { label: 'VALID UNTIL', value: '10.12.2034' },
];

export function drawPortrait(personIndex: number): string {
  const hue = (200 + personIndex * 67) % 360;
  return drawSvg(
    EDGE_PIXELS,
    EDGE_PIXELS,
    `${drawGradient(0, EDGE_PIXELS, [`hsl(${hue},70%,62%)`, `hsl(${hue},70%,34%)`])}${drawGlow(256, 220, 300, '#FFF')}
    <g transform="translate(256 230) scale(1.9)">${drawPerson(personIndex, '#B91C1C')}</g>`,
  );
}

export function drawCrest(primaryColor: string, secondaryColor: string): string {
  return drawSvg(
    EDGE_PIXELS,
    EDGE_PIXELS,
    `<rect width="100%" height="100%" fill="${primaryColor}"/>
    <path d="M256 52Q330 92 416 88V260Q412 400 256 466Q100 400 96 260V88Q182 92 256 52Z" fill="${secondaryColor}"/>
    <path d="M196 350L206 150H198V122H262V150H254L262 350ZM284 350L272 226L320 222L334 350ZM168 362H344L322 386H190Z" fill="${primaryColor}"/>
    <path d="M326 124l11 24l26 3l-19 18l5 26l-23-13l-23 13l5-26l-19-18l26-3Z" fill="${primaryColor}"/>`,
  );
}

/** Draws a fictional card that imitates no real document. */
export function drawIdentityCard(): string {
  return drawSvg(
    1200,
    900,
    `${drawGradient(0, 900, ['#78502F', '#3F2716'])}
    <g transform="rotate(-3 600 450)"><rect x="130" y="170" width="960" height="600" rx="36" opacity=".35"/>
    <rect x="120" y="150" width="960" height="600" rx="36" fill="#E0F2FE"/>
    ${repeatShape(12, (index) => `<path d="M122 ${300 + index * 34}q239-70 478 0t478 0" fill="none" stroke="#BAE6FD" stroke-width="3"/>`)}
    <text x="170" y="240" font-size="48" fill="#0C4A6E">IDENTITY CARD</text>
    <svg x="170" y="300" width="290" height="380" viewBox="-110 -110 220 288"><rect x="-110" y="-110" width="220" height="288" fill="#FFF"/>${drawPerson(2, '#334155')}</svg>
    ${CARD_FIELDS.map(({ label, value }, index) => `<text x="510" y="${326 + index * 98}" font-size="22" fill="#47748F">${label}</text><text x="510" y="${370 + index * 98}" font-size="40" fill="#0C4A6E">${value}</text>`).join('')}
    <text x="510" y="670" font-size="56" fill="#DC2626" opacity=".6">SPECIMEN</text></g>${drawVignette()}`,
  );
}

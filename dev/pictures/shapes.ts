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

/** Blurs `content` by `radius` pixels, as a lens does outside its depth of field. */
export function blurLayer(radius: number, ...content: string[]): string {
  return `<filter id="blur${radius}" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>
    <g filter="url(#blur${radius})">${content.join('')}</g>`;
}

/** Darkens the right-hand edges of `content` over `depth` units, so that it looks lit from the left. */
export function shadeLayer(depth: number, ...content: string[]): string {
  return `<filter id="shade${depth}" color-interpolation-filters="sRGB">
    <feOffset in="SourceAlpha" dx="${-depth}" dy="${-depth / 3}"/><feGaussianBlur stdDeviation="${depth / 2}" result="litArea"/>
    <feFlood flood-color="#1A0B1E" flood-opacity=".5"/><feComposite in2="litArea" operator="out"/>
    <feComposite in2="SourceGraphic" operator="atop"/></filter>
    <g filter="url(#shade${depth})">${content.join('')}</g>`;
}

export function drawVignette(): string {
  return `<radialGradient id="vignette" r=".75"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".5"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#vignette)"/>`;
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

/** Draws the roofs and the Two Towers of Bologna above the line `y`. */
export function drawSkyline(y: number, color: string): string {
  const roofs = repeatShape(20, (index) => `M${index * 62} 1v${-50 - getNoise(index) * 70}l32-18l32 18V1Z`);
  return `<path transform="translate(0 ${y})" fill="${color}" d="${roofs}M296 0L310-380H304V-404H316V-428L328-446L340-428V-404H352V-380H346L356 0ZM384 0L366-226L410-230L434 0ZM500 0V-130Q502-186 546-194V-222H558V-194Q602-186 604-130V0Z"/>`;
}

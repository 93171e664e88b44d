/** A whole SVG file. In a frame of another shape it fills the frame and is cropped around its middle. */
export const svg = (width: number, height: number, shapes: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice">${shapes}</svg>`;

export const shape = (ink: string, path: string): string => `<path fill="${ink}" d="${path}"/>`;

export const stroke = (ink: string, width: number, path: string): string =>
  `<path fill="none" stroke="${ink}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${path}"/>`;

export const dotted = (ink: string, width: number, path: string): string =>
  `<g stroke-dasharray="1 ${width + 6}">${stroke(ink, width, path)}</g>`;

export const oval = (ink: string, x: number, y: number, radiusX: number, radiusY = radiusX): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${ink}"/>`;

export const box = (ink: string, x: number, y: number, width: number, height: number, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${ink}"/>`;

export const moved = (transform: string, shapes: string): string => `<g transform="${transform}">${shapes}</g>`;

export const sparkle = (ink: string, x: number, y: number, radius: number): string =>
  moved(`translate(${x} ${y}) scale(${radius / 20})`, shape(ink, 'm0-20 6 14 14 6-14 6-6 14-6-14-14-6 14-6z'));

export const star = (ink: string, x: number, y: number, radius: number): string =>
  moved(`translate(${x} ${y}) scale(${radius / 20})`, shape(ink, 'm0-20 6 12 13 2-9 9 2 13-12-6-12 6 2-13-9-9 13-2z'));

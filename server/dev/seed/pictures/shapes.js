// SVG building blocks for the seed's pictures, on an 800 × 600 canvas.
import times from 'lodash-es/times.js';

export const STEEL = 'url(#steel)';
export const DARK_STEEL = '#64707d';

export const repeatShape = (count, drawShape) => times(count, drawShape).join('');

export const drawRectangle = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) => drawEllipse(x, y, radius, radius, fill);

export const fillPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"
     stroke-linecap="round" stroke-linejoin="round"/>`;

export const placeShapes = (x, y, scale, shapes) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${[shapes].flat().join('')}</g>`;

export const drawShadow = (x, y, radius) => drawEllipse(x, y, radius, radius / 12, 'url(#shadow)');

export const drawWheel = (x, y, radius) =>
  [
    drawCircle(x, y, radius, '#1f242b'),
    drawCircle(x, y, radius * 0.8, '#2e353e'),
    drawCircle(x, y, radius * 0.55, '#dde3e8'),
    drawCircle(x, y, radius * 0.2, DARK_STEEL),
  ].join('');

/** An evenly spaced gradient: left to right, or top to bottom when `isVertical`. */
export function defineGradient(id, colors, isVertical = false) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const direction = isVertical ? 'x2="0" y2="1"' : '';
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
}

export const SHARED_DEFINITIONS = `
  ${defineGradient('steel', ['#97a3ae', '#eef2f5', '#cbd4db', '#a9b4be', '#7f8c98'])}
  <radialGradient id="shadow">
    <stop offset="0.5" stop-opacity="0.35"/><stop offset="1" stop-opacity="0"/>
  </radialGradient>`;

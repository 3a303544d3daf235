import {
  defineGradient,
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  placeShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

const drawCloud = (x, y, scale) =>
  placeShapes(x, y, scale, [
    '<g opacity="0.8">',
    drawRectangle(-70, 0, 150, 26, '#fff', 13),
    drawCircle(-20, 2, 24, '#fff'),
    drawCircle(18, -6, 32, '#fff'),
    '</g>',
  ]);

const drawDistantBarn = (x, y) =>
  placeShapes(x, y, 1, [
    drawRectangle(0, 0, 170, 26, '#f1f0ea'),
    fillPath('M-6 0L12-16H158L176 0Z', '#9c4a3c'),
    drawRectangle(8, 7, 154, 8, '#aab7c0'),
    fillPath('M182 14V-18L191-26L200-18V14L191 26Z', '#c9d1d8'),
  ]);

function drawFarmyard({ sky, trees, field, gravel }) {
  return [
    defineGradient('sky', sky, true),
    defineGradient('gravel', gravel, true),
    drawRectangle(0, 0, 800, 380, 'url(#sky)'),
    drawCloud(130, 90, 1),
    drawCloud(660, 140, 0.75),
    repeatShape(22, (index) => drawCircle(index * 39, 358, 16 + ((index * 7) % 15), trees)),
    drawRectangle(0, 360, 800, 80, field),
    drawDistantBarn(570, 342),
    repeatShape(4, (index) => strokePath(`M0 ${380 + index * 13}H800`, '#0001', 3)),
    fillPath('M0 440Q400 412 800 436V600H0Z', 'url(#gravel)'),
    repeatShape(140, (index) =>
      drawEllipse((index * 197) % 800, 448 + ((index * index * 31) % 150), 4, 1.6, '#0002'),
    ),
  ].join('');
}

function drawShed({ wall, floor }) {
  return [
    defineGradient('wall', wall, true),
    defineGradient('floor', floor, true),
    drawRectangle(0, 0, 800, 440, 'url(#wall)'),
    repeatShape(20, (index) => drawRectangle(index * 42, 0, 7, 440, '#0001')),
    drawRectangle(0, 380, 800, 60, '#b7b5ae'),
    drawRectangle(0, 440, 800, 160, 'url(#floor)'),
    repeatShape(9, (index) =>
      strokePath(`M${index * 100} 440L${index * 170 - 280} 600`, '#0001', 3),
    ),
    fillPath('M120 0H330L640 600H260Z', '#ffffff14'),
  ].join('');
}

export const SCENES = {
  summer: drawFarmyard({
    sky: ['#5ea7e0', '#d9eefb'],
    trees: '#3f7048',
    field: '#7fae53',
    gravel: ['#d6cbb5', '#b3a68d'],
  }),
  autumn: drawFarmyard({
    sky: ['#7fa6cf', '#fde6c0'],
    trees: '#8a6a3b',
    field: '#d8ae58',
    gravel: ['#cdbb9f', '#a08c70'],
  }),
  greenShed: drawShed({ wall: ['#2f5d52', '#4d8071'], floor: ['#aaa8a1', '#d2d0c9'] }),
  redShed: drawShed({ wall: ['#7d2f28', '#a94a3d'], floor: ['#aaa59c', '#d6d1c7'] }),
  blueShed: drawShed({ wall: ['#34506e', '#5b7c9e'], floor: ['#a6a9ab', '#cfd2d4'] }),
};

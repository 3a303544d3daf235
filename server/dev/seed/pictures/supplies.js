import {
  DARK_STEEL,
  drawCircle,
  drawEllipse,
  drawRectangle,
  drawShadow,
  drawWheel,
  fillPath,
  placeShapes,
  repeatShape,
  STEEL,
  strokePath,
} from './shapes.js';

const drawBag = (x, y, color) =>
  placeShapes(x, y, 1, [
    fillPath('M0 4Q70-8 140 4Q148 26 140 48Q70 58 0 48Q-8 26 0 4Z', '#f4ecd9'),
    fillPath('M-2 38Q70 48 142 38L140 48Q70 58 0 48Z', '#d6c9ab'),
    drawRectangle(40, 0, 60, 52, color),
    drawCircle(70, 25, 13, '#f4ecd9'),
  ]);

const drawFeedPallet = (color) => [
  drawShadow(0, 2, 290),
  repeatShape(3, (index) => drawRectangle(index * 205 - 225, -30, 40, 30, '#8a6236')),
  drawRectangle(-232, -42, 464, 14, '#c0915a', 2),
  repeatShape(15, (index) =>
    drawBag((index % 3) * 146 - 216, -94 - Math.floor(index / 3) * 50, color),
  ),
  drawBag(-140, -344, color),
  drawBag(6, -344, color),
];

const GRAIN_WAGON = [
  drawShadow(0, 2, 330),
  fillPath('M-230-290Q-90-330 0-372Q90-330 230-290Z', '#f0bd3c'),
  repeatShape(70, (index) =>
    drawEllipse(((index * 53) % 240) - 120, -296 - ((index * index) % 34), 4, 3, '#c9901d'),
  ),
  fillPath('M-250-295H250V-190L120-84H-120L-250-190Z', '#2f7d4a'),
  fillPath('M-250-190H250L120-84H-120Z', '#25653b'),
  repeatShape(6, (index) => strokePath(`M${index * 90 - 225}-288V-194`, '#0003', 5)),
  drawRectangle(-258, -302, 516, 14, '#3c9a5d', 5),
  drawRectangle(-46, -170, 92, 80, '#e9c13b', 4),
  strokePath('M-340-40L-220-70H220M-190-70V-140M190-70V-140', '#20262d', 13),
  drawWheel(-170, -56, 58),
  drawWheel(170, -56, 58),
];

const MANURE_TANKER = [
  drawShadow(0, 2, 380),
  strokePath('M-350-60L-230-100H250M250-110L320-50', '#20262d', 16),
  drawRectangle(-40, -320, 80, 40, '#20262d', 6),
  drawRectangle(-260, -292, 540, 190, '#2563a8', 90),
  drawRectangle(-200, -272, 420, 22, '#fff4', 11),
  repeatShape(4, (index) => strokePath(`M${index * 120 - 170}-288V-106`, '#0003', 6)),
  strokePath('M30-312H230Q310-312 310-220V-70', DARK_STEEL, 14),
  repeatShape(3, (index) => strokePath(`M${296 + index * 20}-66q22 30 4 62`, '#20262d', 7)),
  repeatShape(3, (index) => drawWheel(index * 138 - 110, -64, 66)),
];

const LIVESTOCK_TRUCK = [
  drawShadow(0, 2, 410),
  drawRectangle(-350, -66, 700, 18, '#20262d'),
  drawRectangle(-150, -270, 510, 205, STEEL, 10),
  repeatShape(60, (index) =>
    drawRectangle(
      -134 + (index % 15) * 32.5,
      -250 + Math.floor(index / 15) * 42,
      20,
      22,
      '#39424c',
      9,
    ),
  ),
  strokePath('M-166-70V-280', '#dbe2e7', 9),
  fillPath('M-360-52V-130Q-358-146-336-146H-290L-272-220H-178V-52Z', '#b3362b'),
  fillPath('M-276-150L-262-206H-214V-150Z', '#bfe0f2'),
  drawRectangle(-368, -132, 12, 84, '#dbe2e7', 4),
  drawRectangle(-256, -76, 66, 30, STEEL, 14),
  ...[-308, -130, -54, 220, 296].map((x) => drawWheel(x, -35, 36)),
];

export const SUPPLY_SUBJECTS = {
  starterFeed: placeShapes(400, 530, 1.15, drawFeedPallet('#c23b2e')),
  premix: placeShapes(400, 530, 1.15, drawFeedPallet('#2f7d4a')),
  grainWagon: placeShapes(425, 520, 1.08, GRAIN_WAGON),
  manureTanker: placeShapes(405, 515, 1.04, MANURE_TANKER),
  livestockTruck: placeShapes(404, 500, 1.02, LIVESTOCK_TRUCK),
};

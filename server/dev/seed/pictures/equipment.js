import {
  DARK_STEEL,
  drawCircle,
  drawRectangle,
  drawShadow,
  drawWheel,
  fillPath,
  placeShapes,
  repeatShape,
  STEEL,
  strokePath,
} from './shapes.js';

const FEEDER = [
  drawShadow(10, 2, 270),
  fillPath('M-200-270L-160-300H230L200-270Z', '#4d5863'),
  fillPath('M200-270L230-300V-40L200 0Z', '#76838f'),
  fillPath('M-200-270H200V-110H-200Z', STEEL),
  drawRectangle(-206, -276, 412, 12, '#e6ebef', 4),
  drawRectangle(-200, -112, 400, 70, '#39424c'),
  drawRectangle(-200, -62, 400, 20, '#e0b658'),
  repeatShape(6, (index) => fillPath(`M${index * 78 - 200}-125h10l4 85h-18Z`, '#dbe2e7')),
  fillPath('M-210-46H206L198 0H-202Z', STEEL),
  drawRectangle(-212, -50, 420, 9, '#f3f6f8', 4),
  repeatShape(12, (index) => drawCircle(index * 34 - 187, -135, 2.5, DARK_STEEL)),
  strokePath('M0-270V-318H34', '#c23b2e', 8),
];

const BIN = [
  drawShadow(0, 2, 150),
  strokePath('M-84-170V0M84-170V0M-84-20L84-140M84-20L-84-140', DARK_STEEL, 7),
  fillPath('M-88-170H88L16-50H-16Z', STEEL),
  drawRectangle(-22, -52, 44, 28, '#c23b2e', 4),
  drawRectangle(-88, -370, 176, 202, STEEL),
  repeatShape(16, (index) => strokePath(`M-87 ${index * 12 - 360}q87 8 174 0`, '#0002', 2)),
  fillPath('M-94-368L-20-424H20L94-368Z', STEEL),
  drawRectangle(-24, -434, 48, 12, '#c23b2e', 4),
  strokePath('M44-385V-30M68-375V-30', '#4d5863', 3),
  repeatShape(17, (index) => strokePath(`M44 ${index * 20 - 362}h24`, '#4d5863', 3)),
  strokePath('M20-36L150-120', '#f5f5f0', 11),
];

const drawGate = (color) => [
  drawShadow(0, 4, 340),
  strokePath('M-280 0V-250H280V0M0-250V-24', color, 15),
  repeatShape(6, (index) => strokePath(`M-280 ${-24 - index * (30 + index * 1.5)}H280`, color, 11)),
  strokePath('M-276-254H276', '#fff6', 3),
  strokePath('M-280-200h-26v24M-280-60h-26v24M280-160h30', '#39424c', 8),
];

const TRAILER = [
  drawShadow(0, 4, 390),
  strokePath('M-290-150V-70M-170-60V-4m-14 0h28', '#39424c', 10),
  fillPath('M-340-160V-205Q-340-260-270-260H330V-50H-190V-160Z', STEEL),
  drawRectangle(-190, -142, 520, 14, '#b3362b'),
  repeatShape(16, (index) =>
    drawRectangle(-174 + (index % 8) * 62, -236 + Math.floor(index / 8) * 38, 50, 22, '#2b323a', 8),
  ),
  repeatShape(9, (index) => strokePath(`M${index * 62 - 180}-256V-54`, '#0002', 3)),
  repeatShape(4, (index) => strokePath(`M-188 ${index * 16 - 114}H328`, '#0001', 3)),
  fillPath('M50-46Q54-104 100-104H200Q246-104 250-46Z', '#4d5863'),
  drawWheel(104, -42, 44),
  drawWheel(196, -42, 44),
  repeatShape(4, (index) => drawCircle(index * 160 - 170, -250, 4, '#f5a623')),
];

const FAN = [
  drawShadow(0, 2, 250),
  fillPath('M170-340L215-365V-30L170 0Z', '#bfc3c0'),
  fillPath('M-170-340L-120-365H215L170-340Z', '#fafaf6'),
  drawRectangle(-170, -340, 340, 340, '#e9eae4', 6),
  drawCircle(0, -170, 156, '#c9ccc6'),
  drawCircle(0, -170, 146, '#20262d'),
  repeatShape(
    6,
    (index) =>
      `<g transform="translate(0 -170) rotate(${index * 60 + 12})">
         ${fillPath('M-10-20Q-62-90-34-134Q10-146 40-128Q22-70 12-20Z', STEEL)}</g>`,
  ),
  repeatShape(
    6,
    (index) =>
      `<circle cy="-170" r="${36 + index * 22}" fill="none" stroke="#fff7" stroke-width="2"/>`,
  ),
  strokePath('M-104-274L104-66M104-274L-104-66', '#e9eae4', 5),
  drawCircle(0, -170, 30, '#d9a420'),
];

const PRESSURE_WASHER = [
  drawShadow(0, 2, 250),
  strokePath('M150-60V-300H200M-160-60V-6', '#20262d', 13),
  drawRectangle(10, -290, 120, 220, STEEL, 22),
  drawRectangle(50, -320, 40, 34, '#39424c', 4),
  drawRectangle(-150, -190, 150, 120, '#c23b2e', 14),
  drawRectangle(-136, -226, 120, 40, '#20262d', 12),
  drawCircle(-76, -130, 38, '#20262d'),
  repeatShape(5, (index) => strokePath(`M-100 ${index * 11 - 152}h48`, '#76838f', 3)),
  drawRectangle(-176, -76, 340, 22, '#20262d', 8),
  drawWheel(96, -48, 50),
  strokePath('M-150-110C-290-120-300 20-210 6S-250-90-236-150', '#2c6fb7', 9),
  strokePath('M-236-150L-204-330', '#dbe2e7', 7),
];

export const EQUIPMENT_SUBJECTS = {
  feeders: placeShapes(560, 462, 0.62, FEEDER) + placeShapes(340, 535, 1.05, FEEDER),
  bins: placeShapes(520, 480, 0.86, BIN) + placeShapes(290, 525, 1.04, BIN),
  gates:
    placeShapes(450, 475, 0.9, drawGate('#96a2ad')) + placeShapes(385, 530, 1, drawGate('#e2e8ec')),
  paintedGates:
    placeShapes(450, 475, 0.9, drawGate('#8f2a21')) + placeShapes(385, 530, 1, drawGate('#cf4435')),
  trailer: placeShapes(405, 505, 1.05, TRAILER),
  fans: placeShapes(600, 470, 0.66, FAN) + placeShapes(310, 530, 1.05, FAN),
  pressureWasher: placeShapes(440, 525, 1.2, PRESSURE_WASHER),
};

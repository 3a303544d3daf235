import sharp from 'sharp';
import { EQUIPMENT_SUBJECTS } from './equipment.js';
import { SCENES } from './scenes.js';
import { SHARED_DEFINITIONS } from './shapes.js';
import { SUPPLY_SUBJECTS } from './supplies.js';

const SUBJECTS = { ...EQUIPMENT_SUBJECTS, ...SUPPLY_SUBJECTS };

// The whole subject, then two close-ups.
const VIEW_BOXES = ['0 0 800 600', '60 170 500 375', '300 150 500 375'];

/** Renders one view of a subject in a scene as a JPEG buffer. */
export function renderPicture(subject, scene, viewIndex) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="${VIEW_BOXES[viewIndex]}">
      ${SHARED_DEFINITIONS}${SCENES[scene]}${SUBJECTS[subject]}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

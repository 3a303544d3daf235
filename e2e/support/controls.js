const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const { addDays, formatISO } = require('date-fns');

const SLIDER_THUMB_SIZE = 20;

/** The `YYYY-MM-DD` date that is `dayCount` days after today. */
function getFutureDate(dayCount) {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}

/** Opens the date field whose label starts with `label`, and sets it to a `YYYY-MM-DD` date. */
async function chooseDate(page, label, date) {
  await page.getByRole('button', { name: label }).first().click();
  await page.getByLabel('Date picker', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'Set date' }).click();
  await expect(page.getByLabel('Date picker', { exact: true })).toBeHidden();
}

/** Clicks the track of the slider named `label` at the position of `value`. */
async function setSlider(page, label, value) {
  const slider = page.getByRole('slider', { name: label });
  // Hovering waits for a sheet to stop moving, and scrolls the slider into view.
  await slider.hover();
  const minimum = Number(await slider.getAttribute('aria-valuemin'));
  const maximum = Number(await slider.getAttribute('aria-valuemax'));
  const { width, height } = await slider.boundingBox();
  const fraction = (value - minimum) / (maximum - minimum);
  const x = SLIDER_THUMB_SIZE / 2 + fraction * (width - SLIDER_THUMB_SIZE);

  await slider.click({ position: { x, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuenow', String(value));
}

/** Axe's serious and critical findings on the page, each as a rule and the markup that breaks it. */
async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

module.exports = { chooseDate, findAccessibilityViolations, getFutureDate, setSlider };

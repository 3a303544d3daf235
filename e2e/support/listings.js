const { chooseDate, getFutureDate } = require('./controls');

/** Fills the Facility Editor's five required fields. */
async function fillFacilityEditor(page, { zip = '50010', availableFrom = getFutureDate(7) } = {}) {
  await page.getByLabel('Barn name').fill('Home north');
  await page.getByLabel('ZIP code').fill(zip);
  await page.getByLabel('Capacity').fill('2,400');
  await chooseDate(page, 'Available from', availableFrom);
  await page.getByRole('radio', { name: 'Finisher' }).click();
}

/** Fills the Wanted Editor for 4,800 finishing pigs. The weights suggest a duration of 17 weeks. */
async function fillWantedPostEditor(page, { zip = '50010', startDate = getFutureDate(30) } = {}) {
  await page.getByLabel('Head count').fill('4,800');
  await page.getByLabel('Near ZIP').fill(zip);
  await page.getByLabel('Entry weight').fill('50');
  await page.getByLabel('Target weight').fill('280');
  await chooseDate(page, 'Pigs in', startDate);
}

module.exports = { fillFacilityEditor, fillWantedPostEditor };

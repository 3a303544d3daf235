import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { formatBarnSize } from './conversationText';
import { formatDate, formatNumber } from './formatters';

/** Splits `headCount` in proportion to capacity, in whole head and never above a barn's capacity. */
export function splitHeadCount(headCount, facilities) {
  let remainingCapacity = sumBy(facilities, 'capacityHead');
  let remainingHeadCount = Math.min(headCount ?? remainingCapacity, remainingCapacity);

  return facilities.map(({ capacityHead }) => {
    const share = Math.round((remainingHeadCount * capacityHead) / remainingCapacity);
    remainingHeadCount -= share;
    remainingCapacity -= capacityHead;
    return share;
  });
}

function formatStay({ startDate, endDate }) {
  if (!startDate) return endDate ? ` through ${formatDate(endDate)}` : '';
  if (!endDate) return ` starting ${formatDate(startDate)}`;
  return ` from ${formatDate(startDate)} to ${formatDate(endDate)}`;
}

/** Names this barn's share only, so that its owner learns nothing of the other threads. */
function createFirstMessage({ capacityHead, barnType }, headCount, dates) {
  const request = `I'm looking for space for ${formatNumber(headCount)} head${formatStay(dates)}.`;
  return `${request} Would your ${formatBarnSize(capacityHead, barnType)} work?`;
}

/**
 * One recipient for each barn that the user does not own. An own barn still takes its share.
 *
 * @returns {{ facility: object, headCount: number, text: string }[]}
 */
export function createRecipients(facilities, search) {
  const shares = splitHeadCount(search.headCount, facilities);

  return facilities
    .map((facility, index) => ({
      facility,
      headCount: shares[index],
      text: createFirstMessage(facility, shares[index], search),
    }))
    .filter(({ facility }) => !facility.isOwn);
}

/** Several barns of one combination can have the same owner. */
export function hasSeveralOwners(recipients) {
  return uniqBy(recipients, ({ facility }) => facility.owner.id).length > 1;
}

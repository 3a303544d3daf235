import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { toCalendarDate } from './dates';
import { formatShortArea } from './facilityFormatters';
import { formatDate, formatNumber, formatTime, joinDetails } from './formatters';
import { LABELS } from './labels';

const DAYS_PER_WEEK = 7;

export const READ_ONLY_MESSAGES = {
  listing_deleted: 'This listing was deleted.',
  listing_removed: 'A moderator removed this listing.',
  account_deleted: 'This member deleted their account.',
  blocked: 'One of you blocked the other.',
};

/** "2,400-head finisher" */
export function formatBarnSize(headCount, barnType) {
  const barnTypeLabel = barnType === 'sow' ? 'sow barn' : LABELS.BarnType[barnType].toLowerCase();
  return `${formatNumber(headCount)}-head ${barnTypeLabel}`;
}

/** "2,400-head finisher · Story Co.". An owner sees their own name for the barn instead. */
export function formatConversationListing({ listingType, listing, ownFacility }) {
  const { title, headCount, barnType } = listing;
  const areaName = formatShortArea(listing.areaName);
  if (listingType === 'classified') return title;
  if (listingType === 'wanted') {
    return joinDetails(`Wanted: ${formatNumber(headCount)} head`, areaName);
  }
  const barnSize = formatBarnSize(headCount, barnType);
  return ownFacility ? joinDetails(ownFacility.label, barnSize) : joinDetails(barnSize, areaName);
}

/** "Prairie Ridge marked this Reserved", for a `status` or `identity` message. */
export function formatEventMessage({ kind, dealStatus }, { isOwn, pseudonym }) {
  if (kind === 'identity') {
    return isOwn ? 'You shared your identity' : `${pseudonym} shared their identity`;
  }
  const actorName = isOwn ? 'You' : pseudonym;
  if (dealStatus === 'cancelled') return `${actorName} cancelled the deal`;
  return `${actorName} marked this ${LABELS.DealStatus[dealStatus]}`;
}

/** The last message, as one line of the chat list. */
export function formatLastMessage({ lastMessage, otherMember }) {
  if (!lastMessage) return 'No messages yet';
  const isOwn = lastMessage.senderId !== otherMember.id;
  if (lastMessage.kind !== 'text') {
    return formatEventMessage(lastMessage, { isOwn, pseudonym: otherMember.pseudonym });
  }
  return isOwn ? `You: ${lastMessage.text}` : lastMessage.text;
}

/** "Today", "Yesterday", "Tuesday" within a week, or "Mar 8". */
export function formatMessageDay(instant) {
  const ageDays = differenceInCalendarDays(Date.now(), instant);
  if (ageDays <= 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return ageDays < DAYS_PER_WEEK ? format(instant, 'EEEE') : formatDate(toCalendarDate(instant));
}

/** "9:12 AM" today, and the day before that. */
export function formatActivityTime(instant) {
  const isToday = differenceInCalendarDays(Date.now(), instant) <= 0;
  return isToday ? formatTime(instant) : formatMessageDay(instant);
}

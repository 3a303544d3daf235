import { isToday } from 'date-fns/isToday';
import { toCalendarDate } from './dates';
import { formatDate, formatTime } from './formatters';

const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again.';

export const MESSAGES_BY_CODE = {
  network_unavailable: "Can't reach Headroom. Check your signal and try again.",
  timeout: "Headroom didn't answer in 15 seconds. Try again.",
  validation_failed: "That doesn't look right. Check it and try again.",
  zip_not_found: 'ZIP code not found',
  unauthenticated: 'Your sign-in has ended. Sign in again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  verification_required: 'Awaiting verification',
  forbidden: "Your account doesn't have the role for this. You can change your roles in Profile.",
  not_found: 'This was deleted or is no longer shown.',
  method_not_allowed: 'This version of Headroom is out of date. Update the app.',
  pseudonym_taken: 'Another member has that name. Choose a different one.',
  profile_exists: 'You already have a profile.',
  account_suspended: 'This account is suspended.',
  application_changed: 'The applicant just changed their details. Look them over again.',
  limit_reached: "You've reached the limit. Delete one you no longer need, then try again.",
  listing_removed: "A moderator removed this, so it can't be changed.",
  listing_unavailable: 'This listing is no longer available.',
  listing_under_contract: 'This barn is already under contract in another conversation.',
  own_listing: "That one is your own, so you can't do this.",
  member_blocked: "You and this member can't contact each other.",
  conversation_read_only: 'This conversation has ended. You can still read it.',
  stale_deal_status: 'The deal just changed. Check where it stands and try again.',
  invalid_transition: "You can't move the deal to that step.",
  price_report_too_soon: 'You reported this price for this state in the last 7 days.',
  payload_too_large: "That's too large to send.",
  unsupported_media_type: "Headroom can't use that kind of file.",
  rate_limited: 'Too many tries for now.',
  internal_error: FALLBACK_MESSAGE,
  mail_unavailable: "We couldn't send the email. Try again in a minute.",
  storage_unavailable: "We couldn't save that just now. Try again in a minute.",
};

export const MESSAGES_BY_REASON = {
  date_in_past: 'Choose today or a later date',
  date_in_future: 'Choose today or an earlier date',
  date_too_old: 'Choose a date in the past 12 months',
  date_order: "The end date can't be before the start date",
  weight_order: 'The target weight must be above the entry weight',
  contains_identity:
    'Other members can see this. Leave out your real name, company, address, phone and email.',
  already_public: 'Your pseudonym or one of your listings shows this. Take it out there first.',
  consent_required: 'Agree to share your identity to start this conversation.',
  unit_mismatch: "That unit doesn't go with this category",
  photo_not_found: 'One of the photos is missing. Remove it and add it again.',
  not_an_image: "That file isn't a photo. Choose a JPEG, PNG or WebP picture.",
  too_many_pixels: 'That photo is too large. Choose a smaller one.',
};

function formatRetryHint(retryAt) {
  if (isToday(retryAt)) return `Try again after ${formatTime(retryAt)}.`;
  return `Try again on ${formatDate(toCalendarDate(retryAt))}.`;
}

/** The user's words for an ApiError or a socket acknowledgement's `error`. */
export function getErrorMessage({ code, reason, retryAt }) {
  const message = MESSAGES_BY_REASON[reason] ?? MESSAGES_BY_CODE[code] ?? FALLBACK_MESSAGE;
  return retryAt ? `${message} ${formatRetryHint(retryAt)}` : message;
}

import { formatMoney } from './formatters';
import { STATUS_TONES } from './labels';

export const CATEGORY_ICONS = { equipment: 'tools', feed: 'corn', services: 'account-hard-hat' };

/** Badge props by status. An active classified has no badge. */
export const STATUS_BADGES = {
  sold: { label: 'Sold', tone: STATUS_TONES.sold, icon: 'check' },
  removed: { label: 'Removed', tone: STATUS_TONES.removed },
};

export function formatAskingPrice({ priceCents, status }) {
  if (priceCents === null) return status === 'active' ? 'Ask for price' : 'No price listed';
  return priceCents === 0 ? 'Free' : formatMoney(priceCents);
}

/** The query of GET /classifieds. A member's own posts are listed wherever they are. */
export function toFeedParams({ isMine, area, category, text }) {
  return {
    ...(isMine ? { scope: 'own' } : area),
    category: category ?? undefined,
    text: text.trim() || undefined,
  };
}

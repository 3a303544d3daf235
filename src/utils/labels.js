import contract from '../api/contract.json';
import { STATE_NAMES } from './stateNames';

/** The words for each enum value, by the enum's name in the contract. */
export const LABELS = {
  Role: { producer: 'Hog producer', owner: 'Barn owner' },
  Verification: { pending: 'Pending', verified: 'Verified', rejected: 'Not approved' },
  BarnType: {
    finisher: 'Finisher',
    'wean-to-finish': 'Wean-to-finish',
    nursery: 'Nursery',
    sow: 'Sow',
  },
  Ventilation: { tunnel: 'Tunnel', natural: 'Natural', mechanical: 'Mechanical' },
  Feeding: { dry: 'Dry', 'wet-dry': 'Wet-dry', liquid: 'Liquid' },
  BiosecurityTag: {
    'shower-in': 'Shower-in',
    'danish-entry': 'Danish entry',
    'all-in-all-out': 'All-in/all-out',
    'filtered-air': 'Filtered air',
    'truck-wash': 'Truck wash',
    'visitor-downtime': 'Visitor downtime',
    'pqa-plus': 'PQA Plus',
    'secure-pork-supply': 'Secure Pork Supply',
  },
  RateInclusion: { chores: 'Chores', utilities: 'Utilities', 'manure-handling': 'Manure handling' },
  FacilityStatus: {
    available: 'Available',
    reserved: 'Reserved',
    under_contract: 'Under Contract',
  },
  WantedPostStatus: {
    open: 'Open',
    reserved: 'Reserved',
    under_contract: 'Under Contract',
    closed: 'Closed',
  },
  DealStatus: {
    open: 'Open',
    reserved: 'Reserved',
    under_contract: 'Under Contract',
    closed: 'Closed',
    cancelled: 'Cancelled',
  },
  ListingType: { facility: 'Barn', wanted: 'Wanted post', classified: 'Classified' },
  FlagTargetType: {
    facility: 'Barn',
    wanted: 'Wanted post',
    classified: 'Classified',
    message: 'Message',
  },
  ClassifiedCategory: { equipment: 'Equipment', feed: 'Feed', services: 'Services' },
  PriceCategory: {
    finishing_space: 'Finishing space',
    nursery_space: 'Nursery space',
    wean_to_finish_space: 'Wean-to-finish space',
    weaned_pig: 'Weaned pig',
    feeder_pig: 'Feeder pig',
    market_hog: 'Market hog',
  },
  PriceUnit: {
    per_head: 'per head',
    per_head_month: 'per head per month',
    per_head_year: 'per space per year',
    per_cwt: 'per cwt',
  },
  State: STATE_NAMES,
};

/** The `{ value, label }` options of a contract enum, in the contract's order. */
export function getOptions(enumName) {
  return contract[enumName].enum.map((value) => ({ value, label: LABELS[enumName][value] }));
}

/** The key of TONES for each listing, deal and verification status. */
export const STATUS_TONES = {
  available: 'green',
  open: 'green',
  active: 'green',
  verified: 'green',
  reserved: 'amber',
  pending: 'amber',
  under_contract: 'blue',
  closed: 'slate',
  cancelled: 'slate',
  hidden: 'slate',
  sold: 'slate',
  removed: 'red',
  rejected: 'red',
};

import { compactFacility, compactWantedPost } from './compact-listing.js';
import { ListingIndex } from './listing-index.js';

/** The searchable fields of every listing, as of change `sequence` of the log. */
export class Market {
  facilities = new ListingIndex();
  wantedPosts = new ListingIndex();
  sequence = 0;

  /** Skips the changes that are already applied. */
  applyChanges(changes) {
    for (const { sequence, listingType, rowId, listing } of changes) {
      if (sequence <= this.sequence) continue;
      if (listingType === 'facility')
        this.facilities.set(rowId, listing && compactFacility(listing));
      else this.wantedPosts.set(rowId, listing && compactWantedPost(listing));
      this.sequence = sequence;
    }
  }
}

import { COLORS } from '../../theme';
import { formatHeadDifference } from '../../utils/facilityFormatters';

/** The ListRow props that state a match's spare head, or its shortfall in the warning colour. */
export function getHeadDifferenceCaption(headDifference) {
  return {
    figureCaption: formatHeadDifference(headDifference),
    figureCaptionColor: headDifference < 0 ? COLORS.warningText : undefined,
  };
}

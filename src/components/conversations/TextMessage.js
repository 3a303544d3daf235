import { formatTime, joinDetails } from '../../utils/formatters';
import Bubble from './Bubble';

const DELIVERY_STATUSES = {
  sent: { label: 'Sent', icon: 'check' },
  read: { label: 'Read', icon: 'check-all' },
};

const FLAG_ACTIONS = [{ name: 'longpress', label: 'Flag this message' }];

/** `deliveryStatus` is set on the user's latest message only. */
export default function TextMessage({ message, isOwn, pseudonym, deliveryStatus, onFlag }) {
  const delivery = DELIVERY_STATUSES[deliveryStatus];
  const footnote = joinDetails(delivery?.label, formatTime(message.sentAt));
  const sideVariant = isOwn ? 'outgoing' : 'incoming';

  const handleFlag = () => onFlag(message.id);
  const flagProps = {
    onLongPress: handleFlag,
    accessibilityActions: FLAG_ACTIONS,
    onAccessibilityAction: handleFlag,
  };

  return (
    <Bubble
      variant={message.isRemoved ? 'removed' : sideVariant}
      isOwn={isOwn}
      text={message.text}
      footnote={footnote}
      footnoteIcon={delivery?.icon}
      aria-label={`${isOwn ? 'You' : pseudonym}: ${message.text}, ${footnote}`}
      {...(!isOwn && !message.isRemoved && flagProps)}
    />
  );
}

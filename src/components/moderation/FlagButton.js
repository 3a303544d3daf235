import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import IconButton from '../IconButton';
import FlagSheet from './FlagSheet';

/** `variant` and `style` go to the IconButton. */
export default function FlagButton({ targetType, targetId, variant, style }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { gateAction } = useActionGate();

  return (
    <>
      <IconButton
        icon="flag-outline"
        label="Flag for a moderator"
        variant={variant}
        style={style}
        onPress={gateAction(() => setIsSheetVisible(true))}
      />
      <FlagSheet
        targetType={targetType}
        targetId={targetId}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

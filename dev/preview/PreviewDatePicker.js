import { useRef } from 'react';

import DateSheet from '../../src/components/DateSheet';
import { getInitialDate } from '../../src/services/getInitialDate';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../src/theme';

/** @param {import('../../src/services/interfaces').DatePickerProps} props */
export default function PreviewDatePicker({
  visible,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const inputRef = useRef(null);

  function handleConfirm() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  if (!visible) return null;

  return (
    <DateSheet title={title} onConfirm={handleConfirm} onCancel={onCancel}>
      <input
        ref={inputRef}
        type="date"
        required
        aria-label="Date picker"
        defaultValue={getInitialDate({ value, minimumDate, maximumDate })}
        min={minimumDate}
        max={maximumDate}
        style={INPUT_STYLE}
      />
    </DateSheet>
  );
}

const INPUT_STYLE = {
  height: SIZES.control,
  paddingInline: SPACING.md,
  border: `1px solid ${COLORS.border}`,
  borderRadius: RADII.control,
  background: COLORS.input,
  color: COLORS.text,
  font: `${TYPOGRAPHY.body.fontSize}px Roboto, system-ui, sans-serif`,
};

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { radius, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import type { DateTimePickerProps } from '@/services/device/types';
import { useState, type ReactNode } from 'react';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const [selection, setSelection] = useState(value);
  const { fontFamily, fontSize } = typography.subheading;
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="OK" isDisabled={selection === ''} onPress={() => onConfirm(selection)} />}
    >
      <input
        aria-label={mode === 'date' ? 'Date value' : 'Time value'}
        type={mode}
        min={minimumDate}
        value={selection}
        onChange={(event) => setSelection(event.target.value)}
        style={{
          fontFamily,
          fontSize,
          padding: spacing.card,
          border: 0,
          borderRadius: radius.field,
          color: colors.text,
          background: colors.surface,
        }}
      />
    </Sheet>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useColors } from '@/hooks/useColors';
import { toDateString, toLocalDate, toLocalTime, toTimeString } from '@/utils/dates';

import type { DateTimePickerProps } from './types';

function getPickerOptions({ mode, value, minimumDate }: DateTimePickerProps): { value: Date; minimumDate?: Date } {
  return {
    value: mode === 'date' ? toLocalDate(value) : toLocalTime(value),
    minimumDate: minimumDate === undefined ? undefined : toLocalDate(minimumDate, '00:00'),
  };
}

function confirmSelection({ mode, onConfirm }: DateTimePickerProps, selection: Date): void {
  onConfirm(mode === 'date' ? toDateString(selection) : toTimeString(selection));
}

function AndroidDialogPicker(props: DateTimePickerProps): ReactNode {
  // The dialog opens once; reopening it on each render would reset the selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { mode } = latestProps.current;
    DateTimePickerAndroid.open({
      ...getPickerOptions(latestProps.current),
      mode,
      onChange({ type }, selection) {
        if (type === 'set' && selection) confirmSelection(latestProps.current, selection);
        else latestProps.current.onCancel();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, []);

  return null;
}

function IosSheetPicker(props: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const { value, minimumDate } = getPickerOptions(props);
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label="OK" onPress={() => confirmSelection(props, selection)} />}
    >
      <DateTimePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        accentColor={colors.accent}
        onChange={(_event, date) => date && setSelection(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialogPicker : IosSheetPicker;

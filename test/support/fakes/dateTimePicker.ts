import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform, View } from 'react-native';

import { registerReset } from './reset';

const PICKER_TEST_ID = 'native-date-time-picker';

let androidDialog;
registerReset(() => (androidDialog = undefined));

export const dateTimePickerModule = {
  __esModule: true,
  default: (props) => createElement(View, { ...props, testID: PICKER_TEST_ID }),
  DateTimePickerAndroid: {
    open: (options) => (androidDialog = options),
    dismiss: async () => (androidDialog = undefined),
  },
};

/** A native picker changes only its own part of the instant that it was opened with. */
function reportChoice({ mode, value: initialInstant, onValueChange }, value) {
  const instant = new Date(initialInstant);
  const parts = value.split(/[-:]/).map(Number);
  if (mode === 'date') instant.setFullYear(parts[0], parts[1] - 1, parts[2]);
  else instant.setHours(...parts);
  act(() => onValueChange({ nativeEvent: { timestamp: instant.getTime() } }, instant));
}

/** Waits for the open picker, chooses `value` (`YYYY-MM-DD` or `HH:mm`) and confirms it. */
export async function pickDateTime(value) {
  if (Platform.OS === 'android') {
    await waitFor(() => expect(androidDialog).toBeDefined());
    reportChoice(androidDialog, value);
  } else {
    reportChoice((await screen.findByTestId(PICKER_TEST_ID)).props, value);
    fireEvent.press(screen.getAllByRole('button', { name: /^(Done|تم)$/ }).at(-1));
  }
}

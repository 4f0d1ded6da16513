import type { ReactNode } from 'react';
import type { DatePicker } from '../../services/DatePicker';
import { ConfirmProvider } from './ConfirmProvider';
import { DatePickerContext } from './DateField';
import { ToastHost } from './Toast';

interface UiProviderProps {
  DatePicker: DatePicker;
  children: ReactNode;
}

/** Mount it inside SafeAreaProvider and ThemeProvider. */
export function UiProvider(props: UiProviderProps) {
  return (
    <DatePickerContext value={props.DatePicker}>
      <ConfirmProvider>{props.children}</ConfirmProvider>
      <ToastHost />
    </DatePickerContext>
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, ScrollView, StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../DatePicker';

export interface CalendarDates {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

interface IosCalendarDialogProps
  extends
    CalendarDates,
    Pick<
      DatePickerProps,
      'confirmLabel' | 'cancelLabel' | 'locale' | 'colorScheme' | 'accentColor'
    > {
  onConfirm(date: Date): void;
  onCancel(): void;
}

/** iOS has a calendar view but, unlike Android, no dialog around it. */
export function IosCalendarDialog(props: IosCalendarDialogProps) {
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onCancel}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.dialog, styles[props.colorScheme]]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            minimumDate={props.minimumDate}
            maximumDate={props.maximumDate}
            locale={props.locale}
            themeVariant={props.colorScheme}
            accentColor={props.accentColor}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              title={props.cancelLabel}
              color={props.accentColor}
              onPress={props.onCancel}
            />
            <Button
              title={props.confirmLabel}
              color={props.accentColor}
              onPress={() => props.onConfirm(selectedDate)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

// These values match the system's own date popover, not the app's theme.
const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: 13, padding: 8 },
  light: { backgroundColor: '#FFFFFF' },
  dark: { backgroundColor: '#1C1C1E' },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});

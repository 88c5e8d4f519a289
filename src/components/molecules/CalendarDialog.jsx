import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import ConfirmDialog from './ConfirmDialog.jsx';

// The library's header plus six week rows. Its calendar has no intrinsic height.
const CALENDAR_HEIGHT = 420;
// The year list is a FlatList, which must not be nested in a ScrollView unless the window is too short for the dialog.
const MIN_WINDOW_HEIGHT = 680;

/** Selects a day with one tap. `onSelect` receives a Date at the start of that day. `maxDate` is optional. */
export default function CalendarDialog({ title, date, maxDate, onSelect, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ConfirmDialog
      title={title}
      cancelLabel={t('common.cancel')}
      edgeToEdge
      scroll={height < MIN_WINDOW_HEIGHT}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          dateMode="start"
          locale={i18n.language}
          date={date}
          validRange={{ endDate: maxDate }}
          startWeekOnMonday
          onChange={(selection) => onSelect(selection.date)}
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT },
});

import { clamp } from 'date-fns/clamp';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { SPACE } from '@/constants/tokens';
import { Dialog } from './dialog';
import { IconButton } from './icon-button';

registerTranslation('en-GB', enGB);

interface CalendarDialogProps {
  title: string;
  date: string | null;
  minDate?: string;
  maxDate?: string;
  onPick: (date: Date) => void;
  onClose: () => void;
}

export function CalendarDialog(props: CalendarDialogProps): ReactNode {
  const { title, date, minDate = '1900-01-01', maxDate = '2100-12-31', onPick, onClose } = props;
  const startDate = parseISO(minDate);
  const endDate = parseISO(maxDate);
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false}>
      <View style={styles.calendar}>
        <Calendar
          locale="en-GB"
          mode="single"
          date={clamp(date ? parseISO(date) : new Date(), { start: startDate, end: endDate })}
          validRange={{ startDate, endDate }}
          startYear={startDate.getFullYear()}
          endYear={endDate.getFullYear()}
          onChange={({ date: pickedDate }) => {
            if (pickedDate) onPick(pickedDate);
            onClose();
          }}
        />
      </View>
      <View style={styles.cancelButton}>
        <IconButton icon="x" label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Six weeks take 436 points, which leaves a small phone no room for a button below them.
  calendar: { height: 436, flexShrink: 1, margin: -SPACE[4] },
  cancelButton: { position: 'absolute', top: SPACE[3], right: SPACE[2] },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { BottomSheet } from './BottomSheet';
import { type CalendarDate, getLocalDate, getLocalInstant } from '../../domain/calendarDate';
import { getDeviceDateOrder } from '../../domain/dateFormat';

registerTranslation('en', en);

interface CalendarSheetProps {
    title: string;
    date: CalendarDate | null;
    onSelect(date: CalendarDate): void;
    onClose(): void;
}

export function CalendarSheet({ title, date, onSelect, onClose }: CalendarSheetProps) {
    const [hasSelected, setHasSelected] = useState(false);

    return (
        <BottomSheet title={title} isClosing={hasSelected} onClose={onClose}>
            <View style={styles.calendar}>
                <Calendar
                    mode="single"
                    locale="en"
                    startYear={1900}
                    endYear={2100}
                    startWeekOnMonday={getDeviceDateOrder() === 'DMY'}
                    date={date ? getLocalInstant(date, 12) : undefined}
                    onChange={({ date: selectedDay }) => {
                        if (selectedDay) onSelect(getLocalDate(selectedDay));
                        setHasSelected(true);
                    }}
                />
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    calendar: { height: 420, marginHorizontal: -12 },
});

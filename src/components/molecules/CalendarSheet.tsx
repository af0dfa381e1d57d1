import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { type CalendarDate, getLocalDate, getLocalInstant } from '../../domain/calendarDate';
import { getDeviceDateOrder } from '../../domain/dateFormat';
import { BottomSheet } from './BottomSheet';

registerTranslation('en', en);

interface CalendarSheetProps {
    title: string;
    date: CalendarDate | null;
    onSelect(date: CalendarDate): void;
    onClose(): void;
}

export function CalendarSheet({ title, date, onSelect, onClose }: CalendarSheetProps) {
    const [hasSelected, setHasSelected] = useState(false);
    const theme = useTheme();
    // The calendar paints its bars with `elevation.level3`, and dims the month name, which needs the darker text colour.
    const colors = {
        ...theme.colors,
        onSurfaceVariant: theme.colors.onSurface,
        elevation: { ...theme.colors.elevation, level3: theme.colors.surface },
    };

    return (
        <BottomSheet title={title} isClosing={hasSelected} onClose={onClose}>
            <View style={styles.calendar}>
                <ThemeProvider theme={{ ...theme, colors }}>
                    <Calendar
                        mode="single"
                        locale="en"
                        startYear={1900}
                        endYear={2199}
                        startWeekOnMonday={getDeviceDateOrder() === 'DMY'}
                        date={date ? getLocalInstant(date, 12) : undefined}
                        onChange={({ date: selectedDay }) => {
                            if (selectedDay) onSelect(getLocalDate(selectedDay));
                            setHasSelected(true);
                        }}
                    />
                </ThemeProvider>
            </View>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    calendar: { height: 420, marginHorizontal: -12 },
});

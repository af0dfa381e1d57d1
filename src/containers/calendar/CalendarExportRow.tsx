import { CalendarPlusIcon } from '../../assets/icons';
import { SettingRow } from '../../components/molecules/SettingRow';
import { hasCalendarEvent } from '../../domain/calendarFile';
import { formatCount } from '../../domain/labels';
import { useExportCalendar } from '../../store/calendar';
import { useDocuments } from '../../store/documents';

export function CalendarExportRow() {
    const eventCount = useDocuments().filter(hasCalendarEvent).length;
    const exportCalendar = useExportCalendar();

    return (
        <SettingRow
            icon={CalendarPlusIcon}
            title="Add to calendar"
            subtitle={
                eventCount === 0
                    ? 'Save a document with an expiry date first'
                    : `${formatCount(eventCount, 'expiry date')}, without numbers`
            }
            isDisabled={exportCalendar.isPending}
            onPress={eventCount === 0 ? undefined : () => exportCalendar.mutate({})}
        />
    );
}

export { AlarmsPage as Alarms } from '../pages/Alarms';
export { EditPlacePage as EditPlace } from '../pages/EditPlace';
export { LocationPage as Location } from '../pages/Location';
export { PendingPage as Pending } from '../pages/Pending';
export { SettingsPage as Settings } from '../pages/Settings';
export { TimetablePage as Timetable } from '../pages/Timetable';
export { ZonePickerPage as ZonePicker } from '../pages/ZonePicker';

import type { StackScreenProps } from '@react-navigation/stack';
import type { GpsProblem } from '../services/places/gps';

export type TabParams = { Today: undefined; PrayerTimes: undefined };

export type StackParams = {
  Onboarding: undefined;
  Tabs: undefined;
  Location: { gpsProblem: GpsProblem } | undefined;
  EditPlace: { placeId: string };
  ZonePicker: { placeId: string };
  Timetable: undefined;
  Alarms: undefined;
  Pending: undefined;
  Settings: undefined;
};

export type PageProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  // React Navigation types useNavigation() from this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

// Hermes caches the zone behind Date's local getters, so the system is asked each time.
export {
  getTimeZone as readPhoneZone,
  uses24HourClock as phoneUses24Hours,
} from 'react-native-localize';

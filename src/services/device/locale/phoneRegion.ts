export { getCountry as readPhoneRegion } from 'react-native-localize';

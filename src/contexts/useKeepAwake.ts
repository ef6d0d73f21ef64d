import { useFocusEffect } from '@react-navigation/native';
import { keepAwake } from '../services/device/screen/keepAwake';

/** Keeps the screen on while this page is the one in view. */
export function useKeepAwake(): void {
  useFocusEffect(keepAwake);
}

import { setFields } from '../storage/record';
import { settings } from '../storage/records/settings';
import { activePlace } from '../times/almanac';

export function finishOnboarding(): void {
  setFields(settings, { onboarded: true, methodChosen: activePlace() !== undefined });
}

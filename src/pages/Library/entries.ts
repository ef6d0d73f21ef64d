import type { IconName } from '../../components/plain/Icon';
import type { Strings } from '../../services/i18n/catalogue';

export type Entry = {
  icon: IconName;
  describe(t: Strings): { title: string; detail?: string };
  /** From `linkTo`. */
  link: string;
  testID: string;
};

import type { LinkingOptions } from '@react-navigation/native';

/** A phone has none. */
export const ADDRESS_BAR: LinkingOptions<object> | undefined = undefined;

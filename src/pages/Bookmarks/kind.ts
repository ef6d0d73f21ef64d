import type { IconName } from '../../components/plain/Icon';

export type Described = { title: string; detail?: string };

export type BookmarkKind = {
  icon: IconName;
  /** Undefined if this build lacks the item. Only the rows in view ask. */
  describe(refId: string): Promise<Described | undefined>;
  /** From `linkTo`. */
  link(refId: string): string;
};

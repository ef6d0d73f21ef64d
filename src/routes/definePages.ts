import type { ReactNode } from 'react';
import type { IconName } from '../components/plain/Icon';
import type { Strings } from '../services/i18n/catalogue';

/** The page named `Alarms` can only be a module that exports `AlarmsPage`. */
type Load<Name extends string, Props = never> = () => Promise<
  Record<`${Name}Page`, (props: Props) => ReactNode>
>;

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export type TabLook = { icon: WithOutline<IconName>; label(t: Strings): string; testID: string };

/** A page's props are its parameters. They are text, since a link carries them. */
export type ParamsOf<Name extends string, Loader> =
  Loader extends Load<Name, infer Props>
    ? unknown extends Props
      ? undefined
      : Props extends Record<string, string | undefined>
        ? Props | (object extends Props ? undefined : never)
        : never
    : never;

export function definePages<Table extends { [Name in keyof Table & string]: Load<Name> }>(
  table: Table,
): Table {
  return table;
}

export function defineTabs<
  Table extends { [Name in keyof Table & string]: TabLook & { load: Load<Name> } },
>(table: Table): Table {
  return table;
}

import type { ReactElement } from 'react';
import type { Loaded } from '../../contexts/useLoaded';
import { Unloaded } from '../plain/Unloaded';
import { Screen } from './Screen';

/** A page of a mosque's table, until its days have been read. */
export function UnloadedTable(props: { title: string; table: Loaded<unknown> }): ReactElement {
  return (
    <Screen title={props.title} body="list">
      <Unloaded loaded={props.table} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import type { Loaded } from '../../contexts/useLoaded';
import { Unloaded } from '../plain/Unloaded';
import { Screen } from './Screen';

type Props = { title: string; loaded: Loaded<unknown> };

/** Stands in for a page that can show nothing but its title until its content has loaded. */
export function UnloadedScreen({ title, loaded }: Props): ReactElement {
  return (
    <Screen title={title} body="list">
      <Unloaded loaded={loaded} />
    </Screen>
  );
}

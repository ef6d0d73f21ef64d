import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { Screen } from '../components/connected/Screen';
import { ErrorBoundary } from '../components/plain/ErrorBoundary';
import { Unloaded } from '../components/plain/Unloaded';
import { useStrings } from '../contexts/language';
import { useLoaded } from '../contexts/useLoaded';
import { TABS } from './pages';
import { loadRecords } from './preload';

/** A screen that is shown once its code and the user's records have loaded. */
export function lazyPage(name: string, loadCode: () => Promise<object>): ComponentType {
  const isTab = name in TABS;
  const load = async (): Promise<ComponentType> => {
    const [module] = await Promise.all([loadCode(), loadRecords()]);
    return Reflect.get(module, `${name}Page`) as ComponentType;
  };

  return function LazyPage(): ReactElement {
    const t = useStrings();
    const navigation = useNavigation();
    const { params } = useRoute();
    const loaded = useLoaded(load);
    // The tap is answered first, and the page follows.
    const Page = useDeferredValue(loaded).value;
    if (loaded.state === 'failed') {
      return (
        <Screen title={isTab ? undefined : t.appName} inTab={isTab}>
          <Unloaded loaded={loaded} />
        </Screen>
      );
    }
    return (
      <ErrorBoundary onBack={() => navigation.goBack()}>
        {Page ? <Page {...params} /> : <Unloaded loaded={loaded} />}
      </ErrorBoundary>
    );
  };
}

import { useNavigation, useRoute } from '@react-navigation/native';
import { Suspense, lazy, useDeferredValue, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '../components/plain/ErrorBoundary';

/** A screen whose code is loaded when it is first needed. */
export function lazyPage(name: string, load: () => Promise<object>): ComponentType {
  // React.lazy remembers a failure, so the next visit needs a new one.
  const attempt = (): ComponentType =>
    lazy(() =>
      load().then(
        (module) => ({ default: Reflect.get(module, `${name}Page`) as ComponentType }),
        (error: unknown) => {
          latest = attempt();
          throw error;
        },
      ),
    );
  let latest = attempt();

  return function LazyPage(): ReactElement {
    const navigation = useNavigation();
    const { params } = useRoute();
    const [Page, setPage] = useState(() => latest);
    // A tab stays mounted, so it takes the new attempt itself.
    const leave = (): void => {
      setPage(() => latest);
      navigation.goBack();
    };
    // React holds a fallback for 300 ms once it has shown it. A deferred render never shows it.
    const isMounted = useDeferredValue(true, false);
    return (
      <ErrorBoundary onBack={leave}>
        <Suspense>{isMounted && <Page {...params} />}</Suspense>
      </ErrorBoundary>
    );
  };
}

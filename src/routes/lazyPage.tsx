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
    const [Page] = useState(() => latest);
    // React holds a fallback for 300 ms once it has shown it. A deferred render never shows it.
    const isMounted = useDeferredValue(true, false);
    return (
      <ErrorBoundary onBack={navigation.goBack}>
        <Suspense>{isMounted && <Page {...params} />}</Suspense>
      </ErrorBoundary>
    );
  };
}

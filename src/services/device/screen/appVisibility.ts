import { AppState } from 'react-native';

export function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function onVisibilityChange(listener: (visible: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" behind a system prompt, with the app still in view.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

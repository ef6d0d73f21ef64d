import { Linking } from 'react-native';

/** Expo writes its value into the bundle. */
declare const process: { env: { EXPO_PUBLIC_WEB_ADDRESS?: string } };

/** The scheme is also in AndroidManifest.xml and Info.plist. */
const OWN_ADDRESS = 'ramadanprayertime://open';

/** Where a link that this build makes leads. */
export function appAddress(): string {
  return process.env.EXPO_PUBLIC_WEB_ADDRESS || OWN_ADDRESS;
}

/** Tells of the link that opened the app, and of each later one. Returns how to stop. */
export function onOutsideLink(listener: (link: string) => void): () => void {
  void Linking.getInitialURL().then((link) => link && listener(link));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

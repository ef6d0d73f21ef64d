import type { View } from 'react-native';

/** A PNG of the view, in base 64. The library loads on first use. */
export async function capturePicture(view: View): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result: 'base64' });
}

/** React Native gives an app no keys. A phone's keyboard reaches the buttons instead. */
export function onArrowKey(_listener: (side: 'left' | 'right') => void): () => void {
  return () => undefined;
}

const SIDES: Record<string, 'left' | 'right'> = { ArrowLeft: 'left', ArrowRight: 'right' };

export function onArrowKey(listener: (side: 'left' | 'right') => void): () => void {
  const hear = ({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void => {
    const side = SIDES[key];
    // With these, an arrow is the browser's Back or Forward.
    if (side && !altKey && !ctrlKey && !metaKey) listener(side);
  };
  document.addEventListener('keydown', hear);
  return () => document.removeEventListener('keydown', hear);
}

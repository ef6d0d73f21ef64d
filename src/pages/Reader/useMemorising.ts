import { useDeferredValue, useState } from 'react';

export type Memorising = {
  /** What the button shows. It answers its tap at once, and the ayat follow. */
  isOn: boolean;
  toggle(): void;
  hidesAyat: boolean;
  /** Given while memorising, for the ayah with this id. */
  coverOf(id: number): { isOn: boolean; toggle: () => void } | undefined;
};

const NONE: ReadonlySet<number> = new Set();

export function useMemorising(): Memorising {
  const [isOn, setIsOn] = useState(false);
  const [shown, setShown] = useState(NONE);
  const hidesAyat = useDeferredValue(isOn);

  const toggleShown = (id: number): void => {
    const others = [...shown].filter((other) => other !== id);
    setShown(new Set(shown.has(id) ? others : [...others, id]));
  };

  return {
    isOn,
    hidesAyat,
    toggle() {
      if (!isOn) setShown(NONE);
      setIsOn(!isOn);
    },
    coverOf: (id) =>
      hidesAyat ? { isOn: !shown.has(id), toggle: () => toggleShown(id) } : undefined,
  };
}

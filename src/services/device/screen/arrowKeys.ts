type OnArrowKey = (listener: (side: 'left' | 'right') => void) => () => void;

/** React Native gives an app no keys. A phone's keyboard reaches the buttons instead. */
export const onArrowKey: OnArrowKey = () => () => undefined;

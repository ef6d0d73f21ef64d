/** A phone does not say, so whatever needs the network is tried when the app next comes forward. */
export const onReconnect: (listener: () => void) => () => void = () => () => {};

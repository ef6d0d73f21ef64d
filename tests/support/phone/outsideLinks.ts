// Links that another app hands to this one.
const reactNative = () => require('react-native');

/** Opens the app, by this link if there is one. */
export async function startBy(phone, link) {
  phone.startProcess();
  const { Linking, DeviceEventEmitter } = reactNative();
  Linking.getInitialURL = async () => link ?? null;
  Linking.addEventListener = (event, listener) => DeviceEventEmitter.addListener(event, listener);
  await phone.open();
  await phone.wait();
}

/** To an app that `startBy` opened. */
export async function handOver(phone, url) {
  await phone.testing.act(async () => reactNative().DeviceEventEmitter.emit('url', { url }));
  await phone.wait();
}

// Stands in for the compass library's native module, as its Kotlin and Swift sources behave.
class FakeCompass {
  isPresent = true;
  isRunning = false;
  /** Android keeps the last heading that it sent, from one start to the next. */
  sent = 0;

  constructor(phone) {
    this.phone = phone;
  }

  nativeModule() {
    this.isRunning = false;
    return {
      addListener() {},
      removeListeners() {},
      start: (threshold) => void Object.assign(this, { threshold, isRunning: true }),
      stop: () => void (this.isRunning = false),
      ...(this.phone.isAndroid && { hasCompass: async () => this.isPresent }),
    };
  }

  /** Points the phone's top this many degrees from magnetic north. */
  async point(heading, accuracy = 5) {
    const { isAndroid, testing } = this.phone;
    if (!this.isPresent || !this.isRunning) return;
    // A real reading is never a whole number.
    if (isAndroid && Math.abs(this.sent - (heading + 0.001)) <= this.threshold) return;
    this.sent = Math.trunc(heading);
    const event = isAndroid ? { heading: this.sent, accuracy: 1 } : { heading, accuracy };
    await testing.act(async () =>
      require('react-native').DeviceEventEmitter.emit('HeadingUpdated', event),
    );
  }
}

export function installSensors(phone) {
  phone.compass ??= new FakeCompass(phone);
  require('react-native').NativeModules.CompassHeading = phone.compass.nativeModule();
}

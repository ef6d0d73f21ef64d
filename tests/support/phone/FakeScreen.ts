// What React Native's own mocks leave out of a screen: positions, and iOS's one Modal at a time.
const COVER_SIZE = 48;

export function installScreen(phone) {
  // Nothing is laid out, so a test says where a control lies, in `phone.tops`.
  require('@react-native/jest-preset/jest/MockNativeMethods').default.getBoundingClientRect =
    function () {
      return { top: phone.tops?.[this.props.testID] ?? 0 };
    };

  let presented = 0;
  jest.doMock('react-native/Libraries/Modal/Modal', () => ({
    default: function Modal({ visible = true, children }) {
      require('react').useEffect(() => {
        if (!visible) return;
        if (++presented > 1 && !phone.isAndroid) {
          throw new Error('iOS never presents a second Modal, which then takes every touch');
        }
        return () => void presented--;
      }, [visible]);
      return visible ? children : null;
    },
  }));
}

/** A tap at a point, which lands on the control unless a cover lies there. */
export async function touch(phone, id, { x = 30, y = 30, thenWait = 0 } = {}) {
  const covers = phone.screen.queryAllByTestId('tap-cover', { includeHiddenElements: true });
  const isCovered = covers.some(({ props }) => {
    const [{ translateX }, { translateY }] = props.style.at(-1).transform;
    return [x - translateX, y - translateY].every((into) => into >= 0 && into < COVER_SIZE);
  });
  if (!isCovered) {
    const control = phone.screen.getAllByTestId(id, { includeHiddenElements: id === 'scrim' })[0];
    await phone.testing.act(async () =>
      phone.testing.fireEvent.press(control, { nativeEvent: { pageX: x, pageY: y } }),
    );
  }
  await phone.wait(0);
  await phone.wait(thenWait);
}

export async function pressAndroidBack(phone) {
  await phone.testing.act(async () =>
    require('react-native').DeviceEventEmitter.emit('hardwareBackPress', {}),
  );
  await phone.wait();
}

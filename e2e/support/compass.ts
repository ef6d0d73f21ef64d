/** Has the browser's own sensor report that the device's top points this far from magnetic north. */
export async function browserCompass(page) {
  await page.context().grantPermissions(['accelerometer', 'gyroscope', 'magnetometer']);
  const devTools = await page.context().newCDPSession(page);
  const type = 'absolute-orientation';
  await devTools.send('Emulation.setSensorOverrideEnabled', { enabled: true, type });
  return (heading) => {
    const half = (-heading * Math.PI) / 360;
    const quaternion = { x: 0, y: 0, z: Math.sin(half), w: Math.cos(half) };
    return devTools.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
}

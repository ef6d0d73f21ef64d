export function installSensors() {}

export const unsupportedDeviceLink = {};

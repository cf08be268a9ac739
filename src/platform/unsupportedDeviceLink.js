async function rejectPayload() {
  throw new Error('DeviceLink cannot send while its status is "unsupported"');
}

/** The DeviceLink of a platform that has no watch app. */
export const unsupportedDeviceLink = {
  getStatus: () => 'unsupported',
  sendMessage: rejectPayload,
  queueTransfer: rejectPayload,
  onReceive: () => () => {},
  onStatusChange: () => () => {},
};

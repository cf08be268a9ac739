export const unsupportedIntentInbox = {};

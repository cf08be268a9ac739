/** For platforms without App Intents. No entry ever arrives, so none is completed. */
export const unsupportedIntentInbox = {
  listEntries: async () => [],
  onEntry: () => () => {},
};

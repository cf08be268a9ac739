import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { dataSlice } from './dataSlice';
import { deviceSlice } from './deviceSlice';
import { longSessionSlice } from './longSessionSlice';
import { syncSlice } from './syncSlice';

/** `services` is the third argument of every thunk. */
export function createStore(services) {
  return configureStore({
    reducer: combineSlices(dataSlice, deviceSlice, longSessionSlice, syncSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The state holds only SQLite rows and primitives, which Immer freezes.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

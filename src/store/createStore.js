import { configureStore } from '@reduxjs/toolkit';
import { dataSlice } from './dataSlice';
import { deviceSlice } from './deviceSlice';
import { syncSlice } from './syncSlice';

/** `services` is the third argument of every thunk. */
export function createStore(services) {
  return configureStore({
    reducer: { data: dataSlice.reducer, device: deviceSlice.reducer, sync: syncSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The state holds only SQLite rows and primitives, which Immer freezes.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

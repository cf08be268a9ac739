import { createSlice } from '@reduxjs/toolkit';

/** Remembers "Keep it running" until the next launch. */
export const longSessionSlice = createSlice({
  name: 'longSession',
  initialState: { keptSessionId: null },
  reducers: {
    longSessionKept(state, { payload }) {
      state.keptSessionId = payload;
    },
  },
  selectors: { selectKeptSessionId: (state) => state.keptSessionId },
});

export const { longSessionKept } = longSessionSlice.actions;
export const { selectKeptSessionId } = longSessionSlice.selectors;

import { createSlice } from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true, isMetered: false },
  reducers: {
    networkChanged: (state, { payload: { isOnline, isMetered } }) => {
      Object.assign(state, { isOnline, isMetered });
    },
  },
});

export const { networkChanged } = networkSlice.actions;

export default networkSlice.reducer;

import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    status: {
      isSyncing: false,
      hasSynced: false,
      lastSyncAt: null,
      errorCode: null,
    },
    permissions: [],
    notificationCount: 0,
  },
  reducers: {
    syncStatusChanged: (state, { payload }) => {
      Object.assign(state.status, payload);
    },
    permissionsChanged: (state, { payload }) => {
      state.permissions = payload;
    },
    notificationReceived: state => {
      state.notificationCount += 1;
    },
  },
});

export const { syncStatusChanged, permissionsChanged, notificationReceived } =
  syncSlice.actions;

export default syncSlice.reducer;

import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  status: 'starting',
  serverUrl: '',
  user: null,
  tenant: null,
  isExpired: false,
  signOutReason: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startFailed: state => ({ ...state, status: 'startFailed' }),
    /** The root reducer resets every other slice on this action. */
    sessionEnded: (_, { payload: { serverUrl, reason = null } }) => ({
      ...initialState,
      status: 'signedOut',
      serverUrl,
      signOutReason: reason,
    }),
    accountChanged: (state, { payload: { serverUrl, user, tenant } }) => {
      Object.assign(state, { serverUrl, user, tenant, signOutReason: null });
    },
    sessionLocked: state => ({ ...state, status: 'locked' }),
    sessionUnlocked: state => ({ ...state, status: 'ready' }),
    sessionExpired: state => {
      state.isExpired = true;
    },
    sessionRenewed: state => {
      state.isExpired = false;
    },
  },
});

export const {
  startFailed,
  sessionEnded,
  accountChanged,
  sessionLocked,
  sessionUnlocked,
  sessionExpired,
  sessionRenewed,
} = sessionSlice.actions;

export default sessionSlice.reducer;

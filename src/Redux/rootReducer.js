import { combineReducers } from '@reduxjs/toolkit';
import downloads from './downloadsSlice';
import network from './networkSlice';
import outbox from './outboxSlice';
import records from './recordsSlice';
import session, { sessionEnded } from './sessionSlice';
import sync from './syncSlice';
import uploads from './uploadsSlice';

const reduceSlices = combineReducers({
  downloads,
  network,
  outbox,
  records,
  session,
  sync,
  uploads,
});

/** Drops all of the user's state when the session ends. */
const reduceRoot = (state, action) =>
  reduceSlices(
    sessionEnded.match(action) ? { network: state.network } : state,
    action,
  );

export default reduceRoot;

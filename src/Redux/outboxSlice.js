import { createSlice } from '@reduxjs/toolkit';

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    itemsById: {},
    /** Has an entry while an item is being sent. It is never persisted. */
    progressById: {},
    saveStatesById: {},
    interruptedDraftId: null,
  },
  reducers: {
    outboxLoaded: (state, { payload: { items, interruptedDraftId } }) => {
      state.itemsById = Object.fromEntries(items.map(item => [item.id, item]));
      state.interruptedDraftId = interruptedDraftId;
    },
    outboxItemStored: (state, { payload: item }) => {
      state.itemsById[item.id] = item;
    },
    outboxItemsChanged: (state, { payload: { ids, changes } }) => {
      for (const id of ids.filter(candidate => state.itemsById[candidate])) {
        Object.assign(state.itemsById[id], changes);
      }
    },
    outboxItemsRemoved: (state, { payload: ids }) => {
      for (const id of ids) {
        delete state.itemsById[id];
        delete state.saveStatesById[id];
      }
    },
    sendProgressed: (state, { payload: { id, uploadedCount, totalCount } }) => {
      state.progressById[id] = { uploadedCount, totalCount };
    },
    sendEnded: (state, { payload: id }) => {
      delete state.progressById[id];
    },
    draftSaveStateChanged: (state, { payload }) => {
      const { id, status, errorCode = null } = payload;
      state.saveStatesById[id] = { status, errorCode };
    },
    interruptedDraftOpened: state => {
      state.interruptedDraftId = null;
    },
  },
});

export const {
  outboxLoaded,
  outboxItemStored,
  outboxItemsChanged,
  outboxItemsRemoved,
  sendProgressed,
  sendEnded,
  draftSaveStateChanged,
  interruptedDraftOpened,
} = outboxSlice.actions;

export default outboxSlice.reducer;

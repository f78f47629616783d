import { runInBackground } from '../background';
import { saveOpenDrafts } from '../drafts/draftWriter';
import { stopApp } from './endSession';

/** Writes the open drafts, and then stops the app. Never rejects. */
export const saveAndStopApp = () => async dispatch => {
  await dispatch(saveOpenDrafts());
  await dispatch(runInBackground(stopApp()));
};

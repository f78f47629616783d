export { loadOwnSubmission } from './loadOwnSubmission';
export { retryOutboxItem, sendOutboxNow } from './scheduler';

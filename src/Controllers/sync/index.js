export { runBulkWrite, syncAfterNotification } from './bulkWrites';
export { syncNow } from './syncNow';

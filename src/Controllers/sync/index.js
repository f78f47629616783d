export { syncNow } from './syncNow';

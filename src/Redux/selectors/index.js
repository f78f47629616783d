export * from './outboxSelectors';
export * from './permissionSelectors';
export * from './recordSelectors';
export * from './sessionSelectors';

export * from './formVersions';
export * from './storeRecords';

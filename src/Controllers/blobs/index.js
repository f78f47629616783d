export * from './attachments';
export * from './blobFiles';
export * from './transferBlob';

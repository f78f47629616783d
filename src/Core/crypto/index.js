export * from './associatedData';
export * from './blobFormat';
export { createCipher } from './cipher';
export { createId, computeSha256Hex } from './ids';
export * from './tenantKey';

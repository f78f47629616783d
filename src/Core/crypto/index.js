export * from './associatedData';
export * from './blobFormat';
export { createCipher, getEnvelopeNonce } from './cipher';
export { createId, computeSha256Hex } from './ids';
export * from './tenantKey';

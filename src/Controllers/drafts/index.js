export { addAttachment, capturePhotos } from './attachments';
export * from './createDraft';
export * from './editDraft';
export { reopenAsDraft } from './reopenDraft';
export * from './submitDraft';

import { createContext, useContext } from 'react';

/**
 * @typedef {object} AttachmentStore
 * @property {(request: { source: 'camera'|'library', limit: number, target: object }) => Promise<{ attachments: object[], rejectedErrors: Error[] }>} capturePhotos
 * @property {(image: { bytes: Uint8Array, mime: string, width: number, height: number }) => Promise<object>} addImage
 * @property {(attachment: object) => Promise<string>} loadUri
 */

/**
 * @typedef {object} FormContextValue Stable while the user types, so that it re-renders no field.
 * @property {(change: object) => { values: object, clearedSignatureCount: number }} previewChange
 * @property {(values: object) => void} commitValues
 * @property {() => boolean} hasInvalidAnswers
 * @property {AttachmentStore} attachments
 * @property {object[]} contacts Contact payloads in display order, each with its `id`.
 * @property {boolean} isPrefill
 * @property {{ fieldId: string, rowId: string } | null} [initialOpenRow]
 * @property {(openRow: { fieldId: string, rowId: string } | null) => void} [onOpenRowChange]
 * @property {object} [interruptedCapture] The `target` of a photo capture during which the app was killed.
 */

export const FormContext = createContext(null);

/** @returns {FormContextValue} */
export const useFormContext = () => useContext(FormContext);

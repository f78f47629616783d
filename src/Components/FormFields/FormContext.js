import { createContext, useContext } from 'react';

/**
 * @typedef {object} AttachmentStore
 * @property {(request: { source: 'camera'|'library', limit: number, target: object }) => Promise<{ attachments: object[], rejectedErrors: Error[] }>} capturePhotos
 * @property {(image: { bytes: Uint8Array, mime: string, width: number, height: number }) => Promise<object>} addImage
 * @property {(attachment: object) => Promise<string>} loadUri
 */

/**
 * @typedef {object} OpenRow The row in the row editor. It is saved with the draft.
 * @property {string} fieldId
 * @property {string} rowId
 * @property {object} [originalRow] The row as it was when the editor opened.
 * @property {boolean} [isNew]
 */

/**
 * @typedef {object} FormContextValue Stable while the user types, so that it re-renders no field.
 * @property {(change: object) => { values: object, clearedSignatureCount: number }} previewChange
 * @property {(values: object) => void} commitValues
 * @property {() => boolean} hasInvalidAnswers
 * @property {AttachmentStore} attachments
 * @property {boolean} isCapturing
 * @property {object[]} contacts Contact payloads in display order, each with its `id`.
 * @property {boolean} isPrefill
 * @property {OpenRow | null} [initialOpenRow]
 * @property {(openRow: OpenRow | null) => void} [onOpenRowChange]
 * @property {object} [interruptedCapture] The `target` of a photo capture during which the app was killed.
 */

export const FormContext = createContext(null);

/** @returns {FormContextValue} */
export const useFormContext = () => useContext(FormContext);

/**
 * The device capabilities that an entry point passes to `App`. A failed call rejects
 * with an Error whose `code` is `storage_full`, `permission_denied`, `file_missing`,
 * `no_viewer`, `image_unreadable` or `unavailable` where one of them applies.
 *
 * @typedef {object} Platform
 * @property {'phone' | 'portal'} kind
 * @property {PlatformConfig} config
 * @property {Pick<Crypto, 'subtle' | 'getRandomValues'>} crypto
 * @property {Clock} clock
 * @property {KeyValueStorage} secureStorage In the portal an item lasts for the tab unless `isPersistent`.
 * @property {KeyValueStorage} preferences Settings that are not secret.
 * @property {SqliteDriver} [sqlite] Phone only.
 * @property {FileSystem} [files] Phone only.
 * @property {{ getState(): NetworkState, subscribe(listener: (state: NetworkState) => void): () => void }} network
 * @property {{ isActive(): boolean, subscribe(listener: (isActive: boolean) => void): () => void }} appState
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the default transport of axios.
 * @property {Pickers} pickers
 * @property {{ openFile(cachePath: string): Promise<void> }} [viewer] Phone only.
 * @property {{ createFileWriter(file: { name: string, mime: string }): Promise<FileWriter> }} sharing
 * @property {{ openUrl(url: string): Promise<void> }} links
 * @property {{ getCurrentPosition(): Promise<{ latitude: number, longitude: number, accuracy: number }> }} location
 * @property {{ requestPermission(): Promise<boolean>, openSettings?(): Promise<void> }} camera The portal has no camera and no `openSettings`.
 * @property {{ getText(): Promise<string>, setText(text: string): Promise<void> }} clipboard
 * @property {{ captureError(error: Error): void }} errorReporter
 * @property {(file: PickedFile) => Promise<string | null>} [decodeQrImage] Portal only.
 * @property {(file: File) => PickedFile} [createPickedFile] Portal only.
 * @property {() => Worker} [createExportWorker] Portal only.
 * @property {PlatformComponents} components
 */

/**
 * @typedef {object} PlatformConfig
 * @property {string} defaultServerUrl Empty if the phone build has no default.
 * @property {boolean} isHttpAllowed False in release builds of the phone app.
 * @property {string} appVersion
 * @property {string} deviceName
 * @property {'android' | 'ios' | 'web'} osName
 * @property {string} systemLocale
 */

/**
 * @typedef {object} Clock
 * @property {() => number} now Milliseconds since the Unix epoch.
 * @property {(callback: () => void, delayMs: number) => unknown} setTimeout
 * @property {(handle: unknown) => void} clearTimeout
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string, options?: { isPersistent?: boolean }) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} SqliteDriver
 * @property {(name: string) => Promise<SqliteDatabase>} openDatabase
 * @property {(name: string) => Promise<void>} deleteDatabase
 */

/**
 * Calls run in the order in which they were made.
 *
 * @typedef {object} SqliteDatabase
 * @property {(sql: string, params?: unknown[]) => Promise<{ rows: object[], rowsAffected: number }>} execute
 * @property {(statements: [string, unknown[]?][]) => Promise<void>} executeBatch Runs in one transaction.
 * @property {() => Promise<void>} close
 */

/**
 * Paths are relative and start with `data/` (kept, excluded from backups) or `cache/`.
 * Writes create missing parent directories.
 *
 * @typedef {object} FileSystem
 * @property {(path: string, offset?: number, length?: number) => Promise<Uint8Array>} readBytes
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendBytes
 * @property {(path: string) => Promise<number | null>} getSize Null if the file is missing.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} move Replaces the target.
 * @property {(path: string) => Promise<void>} remove Recursive; ignores a missing path.
 * @property {(directory: string) => Promise<string[]>} list Entry names; empty if the directory is missing.
 * @property {() => Promise<void>} clearCache
 */

/** @typedef {{ isOnline: boolean, isMetered: boolean }} NetworkState */

/**
 * Both functions resolve to an empty array if the user cancels.
 *
 * @typedef {object} Pickers
 * @property {(options: { isMultiple?: boolean, extensions?: string[] }) => Promise<PickedFile[]>} pickDocuments
 * @property {(options: { source: 'camera' | 'library', limit?: number, maxEdgePixels?: number }) => Promise<(PickedFile & { width: number, height: number })[]>} pickPhotos
 *   Photos are compressed, upright JPEG images without EXIF data. Only the portal takes `maxEdgePixels`.
 */

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {string} mime
 * @property {number} sizeBytes
 * @property {(offset: number, length: number) => Promise<Uint8Array>} readBytes
 * @property {() => Promise<void>} dispose Deletes the plaintext copy that the picker wrote.
 */

/**
 * @typedef {object} FileWriter
 * @property {(bytes: Uint8Array) => Promise<void>} write
 * @property {() => Promise<void>} finish Starts the browser download or opens the share sheet.
 * @property {() => Promise<void>} abort
 */

/**
 * @typedef {object} PlatformComponents
 * @property {Function} DatePicker Props: `mode` (`date` or `time`), `value`, `label`, `onChange`, and the drawn control as `children`.
 * @property {Function} SignaturePad Props: `label`, `onChange(isEmpty)`, `style`, and a `ref` with `clear()` and `readImage()`.
 * @property {Function} CodeScanner Props: `formats` (`qr` or `all`), `isTorchOn`, `onCode(text)`, `onError`, `style`.
 * @property {Function} KeyboardContainer A ScrollView that keeps the focused input above the keyboard.
 * @property {Function} KeyboardFooter A view that stays above the keyboard.
 * @property {Function} PrivacyGuard Hides its children from the app switcher.
 */

export {};

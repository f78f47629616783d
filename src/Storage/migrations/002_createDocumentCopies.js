export default [
  // One complete download per file. name is an envelope of the local store key:
  // an outdated copy opens under the name, and so the extension, of its own version.
  `CREATE TABLE document_copies (
    file_id TEXT PRIMARY KEY,
    blob_id TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    name TEXT NOT NULL,
    is_pinned INTEGER NOT NULL
  )`,
];

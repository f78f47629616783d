import createRecordsAndOutbox from './001_createRecordsAndOutbox';
import createDocumentCopies from './002_createDocumentCopies';

/** Lists of SQL statements, applied in order. Append only. */
export default [createRecordsAndOutbox, createDocumentCopies];

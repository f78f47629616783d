import createRecordsAndOutbox from './001_createRecordsAndOutbox';

/** Lists of SQL statements, applied in order. Append only. */
export default [createRecordsAndOutbox];

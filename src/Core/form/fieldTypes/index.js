import barcode from './barcode';
import calculation from './calculation';
import checkbox from './checkbox';
import choice from './choice';
import contact from './contact';
import date from './date';
import location from './location';
import multilineText from './multilineText';
import multipleChoice from './multipleChoice';
import note from './note';
import number from './number';
import photo from './photo';
import section from './section';
import signature from './signature';
import table from './table';
import text from './text';
import time from './time';

/** @type {Record<string, import('./defineFieldType').FieldType>} */
export const FIELD_TYPES = {
  text,
  multilineText,
  number,
  date,
  time,
  choice,
  multipleChoice,
  checkbox,
  photo,
  signature,
  contact,
  barcode,
  location,
  table,
  calculation,
  section,
  note,
};

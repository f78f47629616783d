import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import ICAL from 'ical.js';
import quotedPrintable from 'quoted-printable';
import { decodeText } from './decodeText';

// ical.js parses the content lines of vCard 3.0 and 4.0. This module unfolds
// lines and rewrites the three 2.1 constructs that it rejects or misreads:
// unnamed parameters, quoted-printable values, and unescaped commas and backslashes.

const QUOTED_PRINTABLE_PATTERN = /^[^:]*;(?:ENCODING=)?QUOTED-PRINTABLE[;:]/i;
const CHARSET_PATTERN = /;CHARSET="?([\w-]+)/i;

// The vCard text type of ical.js leaves "\;" escaped; its iCalendar text type does not.
const DESIGN = {
  ...ICAL.design.vcard3,
  value: {
    ...ICAL.design.vcard3.value,
    text: ICAL.design.icalendar.value.text,
  },
};

/**
 * Returns the encoding that the CHARSET parameters of a vCard 2.1 file declare, as Outlook
 * writes them, or null unless all agree. Later versions are UTF-8 and have no such parameter.
 */
export const getDeclaredEncoding = bytes => {
  const text = latin1toString(bytes);
  const labels = [...text.matchAll(new RegExp(CHARSET_PATTERN, 'gi'))].map(
    match => match[1],
  );
  const encodings = [...new Set(labels.map(normalizeEncoding))];
  return encodings.length === 1 && !/^VERSION:[34]/im.test(text)
    ? encodings[0]
    : null;
};

/** Splits a card into content lines, joining folded lines and soft line breaks. */
export const unfoldLines = physicalLines => {
  const contentLines = [];
  let isQuotedPrintable = false;
  physicalLines.forEach(line => {
    const parts = contentLines[contentLines.length - 1];
    if (isQuotedPrintable && parts[parts.length - 1].trimEnd().endsWith('=')) {
      parts.push(parts.pop().trimEnd().slice(0, -1), line);
    } else if (parts && /^[ \t]/.test(line)) {
      parts.push(line.slice(1));
    } else if (line) {
      contentLines.push([line]);
      isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(line);
    }
  });
  return contentLines.map(parts => parts.join(''));
};

const escapeText = text =>
  text.replace(/[\\,;]/g, '\\$&').replace(/\n/g, '\\n');

// Decodes each run of escapes on its own, so that characters around it need not be ASCII.
const decodeQuotedPrintable = (text, charset) =>
  text.replace(/(?:=[0-9a-f]{2})+/gi, escapes =>
    decodeText(latin1fromString(quotedPrintable.decode(escapes)), charset),
  );

const upgradeValue = (head, value, encoding) => {
  const charset = CHARSET_PATTERN.exec(head)?.[1] ?? encoding;
  const decodeComponent = QUOTED_PRINTABLE_PATTERN.test(`${head}:`)
    ? text => decodeQuotedPrintable(text, charset)
    : text => text;
  return value
    .split(/(?<!\\);/)
    .map(component => decodeComponent(component.replace(/\\([;,])/g, '$1')))
    .map(escapeText)
    .join(';');
};

const upgradeLine = (line, encoding) => {
  const valueIndex = line.indexOf(':') + 1;
  const head = line.slice(0, valueIndex - 1);
  const [name, ...parameters] = head.split(';');
  const types = parameters
    .filter(parameter => /^(TYPE=|[^=]+$)/i.test(parameter))
    .map(parameter => parameter.replace(/^TYPE=/i, ''));
  const value = upgradeValue(head, line.slice(valueIndex), encoding);
  return `${name};TYPE=${types.join(',')}:${value}`;
};

const flattenValue = value => [value].flat().join(', ').trim();

/**
 * Parses one content line.
 *
 * @param {string} line
 * @param {{ isVersion21: boolean, encoding: string }} card
 * @returns {{ name: string, types: string[], components: string[] }} `name` and `types` in lower case.
 * @throws {Error} If the line is malformed or its value cannot be decoded.
 */
export const parseContentLine = (line, { isVersion21, encoding }) => {
  const needsUpgrade = isVersion21 || QUOTED_PRINTABLE_PATTERN.test(line);
  const [name, parameters, , value] = ICAL.parse.property(
    needsUpgrade ? upgradeLine(line, encoding) : line,
    DESIGN,
  );
  return {
    name,
    types: flattenValue(parameters.type ?? '')
      .toLowerCase()
      .split(/,\s*/),
    components: [value].flat().map(flattenValue),
  };
};

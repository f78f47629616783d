import { AppError } from '../../errors';
import { MAX_CONTACT_IMPORT_ROWS } from '../../limits';
import { parseContentLine, unfoldLines } from './vCardLines';

const IMPORTED_LINE_PATTERN =
  /^(?:[\w-]+\.)?(?:N|FN|ORG|TEL|EMAIL|ADR|NOTE)[;:]/i;
const PHONE_TYPES = ['fax', 'pager', 'cell', 'iphone', 'work', 'home'];

// The target of each component of a structured value (RFC 6350, section 6).
const COMPONENT_TARGETS = {
  n: ['lastName', 'firstName'],
  fn: ['fullName'],
  org: ['company'],
  email: ['email'],
  note: ['notes'],
  adr: [
    'street',
    'street',
    'street',
    'city',
    'region',
    'postalCode',
    'country',
  ],
};

// A card that lacks END:VCARD is kept and flagged, so that a truncated file is reported.
const splitCards = text => {
  const cards = [];
  let card = null;
  for (const [index, line] of text.split('\n').entries()) {
    const marker = line
      .trimEnd()
      .toUpperCase()
      .replace(/^\uFEFF/, '');
    if (marker === 'BEGIN:VCARD') {
      card = { rowNumber: index + 1, lines: [], isComplete: false };
      if (cards.push(card) > MAX_CONTACT_IMPORT_ROWS) {
        break;
      }
    } else if (card && marker === 'END:VCARD') {
      card.isComplete = true;
      card = null;
    } else {
      card?.lines.push(line);
    }
  }
  return cards;
};

const readPropertyValues = ({ name, types, components }, propertyIndex) => {
  if (name === 'tel') {
    const text = components[0].replace(/^tel:/i, '').replace(';ext=', ' x');
    const type = PHONE_TYPES.find(phoneType => types.includes(phoneType));
    return [{ target: 'phone', text, type }];
  }
  return COMPONENT_TARGETS[name].map((target, index) => ({
    target,
    text: components[index],
    addressRank: propertyIndex,
  }));
};

const readCard = ({ rowNumber, lines, isComplete }, encoding) => {
  if (!isComplete) {
    return { rowNumber, values: [], problem: 'card_incomplete' };
  }
  const contentLines = unfoldLines(lines);
  const isVersion21 = contentLines.some(line => /^VERSION:\s*2\.1/i.test(line));
  const values = [];
  let unreadableProperty;
  contentLines
    .filter(line => IMPORTED_LINE_PATTERN.test(line))
    .forEach((line, index) => {
      try {
        const property = parseContentLine(line, { isVersion21, encoding });
        values.push(...readPropertyValues(property, index));
      } catch {
        unreadableProperty = line.split(/[;:]/, 1)[0];
      }
    });
  return {
    rowNumber,
    values: values.filter(value => value.text),
    unreadableProperty,
  };
};

/**
 * Reads vCard 2.1, 3.0 and 4.0. A record's `rowNumber` is the line of its BEGIN:VCARD.
 *
 * @param {string} text
 * @param {string} encoding Applies to quoted-printable values without a CHARSET.
 * @returns {import('./convertSource').SourceRecord[]}
 */
export const readVCards = (text, encoding) => {
  const cards = splitCards(text);
  if (cards.length === 0 && text.trim()) {
    throw new AppError('import_vcard_invalid', {
      message: 'the file has no BEGIN:VCARD line',
    });
  }
  return cards.map(card => readCard(card, encoding));
};

import Big from 'big.js';
import { parseNumberInput } from '../numberInput';
import {
  defineFieldType,
  isBlankText,
  PRESENCE_OPERATORS,
} from './defineFieldType';

const CURRENCY_SYMBOLS = ['€', '£', '$', '¥'];

const parse = value => {
  if (typeof value.text === 'string') {
    return parseNumberInput(value.text, value.locale) ?? undefined;
  }
  return Number.isFinite(value) ? value : undefined;
};

const validate = ({ min, max, decimalPlaces }, answer) => {
  const hasMin = Number.isFinite(min);
  const hasMax = Number.isFinite(max);
  if (hasMin && answer < min) {
    return hasMax ? 'outOfRange' : 'belowMin';
  }
  if (hasMax && answer > max) {
    return hasMin ? 'outOfRange' : 'aboveMax';
  }
  if (
    Number.isInteger(decimalPlaces) &&
    !new Big(answer).round(decimalPlaces).eq(answer)
  ) {
    return decimalPlaces === 0 ? 'notInteger' : 'tooManyDecimals';
  }
  return null;
};

const format = ({ unit, decimalPlaces }, answer, { formatters, locale }) => {
  const text = formatters.formatNumber(answer, { decimalPlaces });
  if (!unit) {
    return text;
  }
  return CURRENCY_SYMBOLS.includes(unit) && locale.startsWith('en')
    ? text.replace(/^-?/, sign => sign + unit)
    : `${text} ${unit}`;
};

export default defineFieldType({
  type: 'number',
  icon: 'numeric',
  valueKind: 'number',
  formulaType: 'number',
  operators: [
    'equals',
    'notEquals',
    'greaterThan',
    'greaterOrEqual',
    'lessThan',
    'lessOrEqual',
    ...PRESENCE_OPERATORS,
  ],
  defaultTypes: ['fixed'],
  isEmpty: value => isBlankText(value.text ?? value),
  parse,
  parseErrorCode: 'invalidNumber',
  validate,
  format,
});

import { Decimal, MAX_DECIMAL_PLACES, roundDecimal } from './decimal';
import { combineOperands, requireType } from './expressions';
import FormulaError from './FormulaError';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Flattens columns and single values, and skips the empty ones. */
const collectValues = (args, getState) =>
  args
    .flatMap(argument => argument.evaluate(getState))
    .filter(value => value !== undefined);

const sumDecimals = values => values.reduce((sum, value) => sum.plus(value));

const defineAggregate = aggregate => ({
  argumentRange: [1, Infinity],
  compile: (args, name) => {
    if (args.some(argument => argument.type !== 'number')) {
      throw new FormulaError('typeMismatch', { name, context: 'number' });
    }
    return {
      type: 'number',
      evaluate: getState => {
        const values = collectValues(args, getState);
        return values.length > 0 ? aggregate(values) : undefined;
      },
    };
  },
});

const countFunction = {
  argumentRange: [1, Infinity],
  compile: args => ({
    type: 'number',
    evaluate: getState =>
      new Decimal(
        collectValues(args, getState).filter(value => value !== false).length,
      ),
  }),
};

const roundFunction = {
  argumentRange: [1, 2],
  compile: (args, name) => {
    args.forEach(argument => requireType(argument, 'number', name));
    return combineOperands('number', args, (value, places = new Decimal(0)) =>
      places.eq(places.round()) &&
      places.gte(0) &&
      places.lte(MAX_DECIMAL_PLACES)
        ? roundDecimal(value, places.toNumber())
        : undefined,
    );
  },
};

const ifFunction = {
  argumentRange: [3, 3],
  compile: ([test, consequent, alternate], name) => {
    requireType(test, 'boolean', name);
    requireType(consequent, consequent.type, name);
    requireType(alternate, consequent.type, name);
    return {
      type: consequent.type,
      evaluate: getState => {
        const isTrue = test.evaluate(getState);
        return isTrue === undefined
          ? undefined
          : (isTrue ? consequent : alternate).evaluate(getState);
      },
    };
  },
};

const ifEmptyFunction = {
  argumentRange: [2, 2],
  compile: ([value, fallback], name) => {
    requireType(value, value.type, name);
    requireType(fallback, value.type, name);
    return {
      type: value.type,
      evaluate: getState =>
        value.evaluate(getState) ?? fallback.evaluate(getState),
    };
  },
};

const getMinuteOfDay = time =>
  Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));

/** Hours from start to end. An end before the start is on the next day. */
const durationFunction = {
  argumentRange: [2, 2],
  compile: (args, name) => {
    args.forEach(argument => requireType(argument, 'time', name));
    return combineOperands('number', args, (start, end) => {
      const minutes = getMinuteOfDay(end) - getMinuteOfDay(start);
      return new Decimal((minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY).div(
        MINUTES_PER_HOUR,
      );
    });
  },
};

export const FUNCTIONS = new Map([
  ['sum', defineAggregate(sumDecimals)],
  ['count', countFunction],
  [
    'min',
    defineAggregate(values =>
      values.reduce((min, value) => (value.lt(min) ? value : min)),
    ),
  ],
  [
    'max',
    defineAggregate(values =>
      values.reduce((max, value) => (value.gt(max) ? value : max)),
    ),
  ],
  [
    'average',
    defineAggregate(values => sumDecimals(values).div(values.length)),
  ],
  ['round', roundFunction],
  ['if', ifFunction],
  ['ifEmpty', ifEmptyFunction],
  ['duration', durationFunction],
]);

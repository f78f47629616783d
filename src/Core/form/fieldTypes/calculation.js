import number from './number';

export default {
  ...number,
  type: 'calculation',
  icon: 'calculator-variant-outline',
  isInput: false,
  defaultTypes: [],
  validate: ({ min, max }, answer) => number.validate({ min, max }, answer),
};

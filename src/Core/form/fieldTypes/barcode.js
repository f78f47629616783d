import text from './text';

export default {
  ...text,
  type: 'barcode',
  icon: 'barcode-scan',
  defaultTypes: [],
};

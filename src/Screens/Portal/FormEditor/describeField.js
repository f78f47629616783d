import { formatValue } from '../../../Core/form';

const LISTED_OPTION_COUNT = 4;

const describeRange = (field, context) => {
  const [min, max] = [field.min, field.max].map(limit =>
    formatValue(field, limit, context),
  );
  if (min && max) {
    return context.t('editor:summary.range', { min, max });
  }
  if (min || max) {
    return context.t(min ? 'editor:summary.min' : 'editor:summary.max', {
      min,
      max,
    });
  }
  return field.unit;
};

const describeSettings = (field, context) => {
  const { t } = context;
  switch (field.type) {
    case 'number':
      return describeRange(field, context);
    case 'date':
    case 'time':
      return ['today', 'now'].includes(field.defaultValue?.type)
        ? t(`editor:summary.${field.defaultValue.type}`)
        : undefined;
    case 'choice':
    case 'multipleChoice':
      return field.options.length > LISTED_OPTION_COUNT
        ? t('editor:options.count', { count: field.options.length })
        : field.options.filter(Boolean).join(', ');
    case 'contact':
      return field.contactKind && t(`editor:contactKinds.${field.contactKind}`);
    case 'photo':
      return t('editor:summary.photo');
    case 'table':
      return t('editor:summary.columnCount', { count: field.columns.length });
    default:
      return field.formula ?? field.text;
  }
};

/**
 * @param {import('../../../Core/form/types').Field} field
 * @param {import('../../../Core/form/types').TextContext} context
 * @returns {string} The type and the main setting, such as "Number · 0.5 to 3.0 bar".
 */
export const describeField = (field, context) =>
  [context.t(`form:fieldTypes.${field.type}`), describeSettings(field, context)]
    .filter(Boolean)
    .join(' · ');

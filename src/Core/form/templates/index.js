import { locateField } from '../editing/fieldTree';
import { renameKey, suggestKey } from '../editing/keys';
import { FORMAT_VERSION, listAllFields } from '../schema';
import { getUsedKeys } from '../validation/validateKey';
import deliveryNote from './deliveryNote';
import handoverRecord from './handoverRecord';
import incidentReport from './incidentReport';
import repairOrder from './repairOrder';
import safetyInspection from './safetyInspection';
import serviceReport from './serviceReport';
import timeSheet from './timeSheet';

// The texts are here and not in src/Locales, which every build loads at start.
export const TEMPLATES = [
  serviceReport,
  repairOrder,
  safetyInspection,
  handoverRecord,
  timeSheet,
  deliveryNote,
  incidentReport,
];

const resolveTranslations = (template, language) =>
  JSON.parse(
    JSON.stringify(template, (name, value) =>
      value?.translations ? value.translations[language] : value,
    ),
  );

/** Keys are the headers of an export, so they are translated too. */
const deriveKeysFromLabels = schema =>
  listAllFields(schema).reduce((result, { id, label }) => {
    const usedKeys = getUsedKeys(result, id, locateField(result, id).table);
    return renameKey(result, id, suggestKey(label, usedKeys));
  }, schema);

/**
 * @param {string} key The `key` of an entry of TEMPLATES.
 * @param {'en' | 'de'} language
 * @returns {{ name: string, description: string, schema: import('../types').Schema }}
 */
export const createTemplateForm = (key, language) => {
  const { name, description, titleFieldId, fields } = resolveTranslations(
    TEMPLATES.find(template => template.key === key),
    language,
  );
  const schema = { formatVersion: FORMAT_VERSION, titleFieldId, fields };
  return {
    name,
    description,
    schema: language === 'en' ? schema : deriveKeysFromLabels(schema),
  };
};

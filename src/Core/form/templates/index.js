import { FORMAT_VERSION } from '../schema';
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
  return {
    name,
    description,
    schema: { formatVersion: FORMAT_VERSION, titleFieldId, fields },
  };
};

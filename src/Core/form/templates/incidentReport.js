import {
  createCondition,
  defineField,
  defineTable,
  REQUIRED,
  REQUIRED_NOW,
  REQUIRED_TODAY,
  translate,
} from './builders';

const INJURY = translate('Injury', 'Verletzung');
const DAMAGE = translate('Property damage', 'Sachschaden');

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d07',
  key: 'incidentReport',
  category: 'safety',
  icon: 'alert-outline',
  name: translate('Incident report', 'Vorfallmeldung'),
  description: translate(
    'What happened, who was there and what was done.',
    'Was passiert ist, wer dabei war und was getan wurde.',
  ),
  titleFieldId: 'site',
  fields: [
    defineField(
      'note',
      'emergency_note',
      ['Safety first', 'Sicherheit geht vor'],
      {
        isInternal: true,
        text: translate(
          'Make the area safe and call the emergency services if needed before you fill in this report.',
          'Sichern Sie die Stelle und wählen Sie bei Bedarf den Notruf, bevor Sie diese Meldung ausfüllen.',
        ),
      },
    ),
    defineField('section', 'incident', ['What happened', 'Hergang']),
    defineField('date', 'incident_date', ['Date', 'Datum'], REQUIRED_TODAY),
    defineField('time', 'incident_time', ['Time', 'Uhrzeit'], REQUIRED_NOW),
    defineField('text', 'site', ['Site', 'Ort'], REQUIRED),
    defineField('location', 'position', ['Location', 'Standort']),
    defineField(
      'multipleChoice',
      'kind',
      ['Kind of incident', 'Art des Vorfalls'],
      {
        ...REQUIRED,
        options: [
          INJURY,
          DAMAGE,
          translate('Near miss', 'Beinaheunfall'),
          translate('Environmental', 'Umweltschaden'),
        ],
      },
    ),
    defineField(
      'multilineText',
      'description',
      ['Description', 'Beschreibung'],
      REQUIRED,
    ),
    defineField('photo', 'photos', ['Photos', 'Fotos'], {
      requiredIf: createCondition('kind', 'includes', DAMAGE),
    }),
    defineField('section', 'injury', ['Injury', 'Verletzung'], {
      visibleIf: createCondition('kind', 'includes', INJURY),
    }),
    defineField(
      'text',
      'injured_person',
      ['Injured person', 'Verletzte Person'],
      REQUIRED,
    ),
    defineField(
      'text',
      'injury_description',
      ['Injury and part of the body', 'Art der Verletzung und Körperteil'],
      REQUIRED,
    ),
    defineField('choice', 'treatment', ['Treatment', 'Behandlung'], {
      ...REQUIRED,
      options: [
        translate('None', 'Keine'),
        translate('First aid', 'Erste Hilfe'),
        translate('Doctor', 'Arzt'),
        translate('Hospital', 'Krankenhaus'),
      ],
    }),
    defineField('section', 'response', [
      'Witnesses and action',
      'Zeugen und Maßnahmen',
    ]),
    defineTable(
      'witnesses',
      ['Witnesses', 'Zeugen'],
      [
        defineField('text', 'name', ['Name', 'Name'], REQUIRED),
        defineField('text', 'phone', ['Phone', 'Telefon']),
      ],
    ),
    defineField(
      'multilineText',
      'action_taken',
      ['Immediate action taken', 'Sofortmaßnahmen'],
      REQUIRED,
    ),
    defineField(
      'signature',
      'reporter_signature',
      ['Reported by', 'Gemeldet von'],
      REQUIRED,
    ),
  ],
};

import {
  createCondition,
  defineField,
  REQUIRED,
  REQUIRED_TODAY,
  translate,
} from './builders';

const DEFECT = translate('Defect', 'Mangel');
const RESULTS = [
  translate('OK', 'In Ordnung'),
  DEFECT,
  translate('Not applicable', 'Entfällt'),
];

/** An item, with the note and photo that a defect requires. */
const defineItem = (key, [en, de], [helpEn, helpDe]) => {
  const defectSettings = {
    ...REQUIRED,
    visibleIf: createCondition(key, 'equals', DEFECT),
  };
  return [
    defineField('choice', key, [en, de], {
      ...REQUIRED,
      options: RESULTS,
      helpText: translate(helpEn, helpDe),
    }),
    defineField(
      'multilineText',
      `${key}_note`,
      [`${en}: defect found`, `${de}: festgestellter Mangel`],
      defectSettings,
    ),
    defineField(
      'photo',
      `${key}_photo`,
      [`${en}: photo`, `${de}: Foto`],
      defectSettings,
    ),
  ];
};

const ITEMS = [
  defineItem(
    'escape_routes',
    ['Escape routes', 'Fluchtwege'],
    [
      'Clear, signed and lit; doors open from inside.',
      'Frei, gekennzeichnet und beleuchtet; Türen öffnen von innen.',
    ],
  ),
  defineItem(
    'extinguishers',
    ['Fire extinguishers', 'Feuerlöscher'],
    [
      'In place, reachable and within their service date.',
      'Vorhanden, erreichbar und innerhalb der Prüffrist.',
    ],
  ),
  defineItem(
    'first_aid',
    ['First aid', 'Erste Hilfe'],
    [
      'Kit complete and in date; first aiders displayed.',
      'Verbandkasten vollständig und haltbar; Ersthelfer ausgehängt.',
    ],
  ),
  defineItem(
    'electrics',
    ['Electrical equipment', 'Elektrische Betriebsmittel'],
    [
      'Cables, plugs and housings undamaged and tested.',
      'Kabel, Stecker und Gehäuse unbeschädigt und geprüft.',
    ],
  ),
  defineItem(
    'machines',
    ['Machines and ladders', 'Maschinen und Leitern'],
    [
      'Guards fitted, emergency stops work, ladders sound.',
      'Schutzeinrichtungen montiert, Not-Halt funktioniert, Leitern intakt.',
    ],
  ),
  defineItem(
    'protective_equipment',
    ['Protective equipment', 'Schutzausrüstung'],
    [
      'Available, in good condition and worn.',
      'Vorhanden, in gutem Zustand und wird getragen.',
    ],
  ),
];

const ITEM_IDS = ITEMS.map(([item]) => item.id);

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d03',
  key: 'safetyInspection',
  category: 'safety',
  icon: 'shield-check-outline',
  name: translate('Safety inspection', 'Sicherheitsbegehung'),
  description: translate(
    'Pass or fail checks, with a photo and a note for each defect.',
    'Prüfpunkte, mit Foto und Notiz zu jedem Mangel.',
  ),
  titleFieldId: 'site',
  fields: [
    defineField('section', 'inspection', ['Inspection', 'Begehung']),
    defineField('text', 'site', ['Site', 'Objekt'], REQUIRED),
    defineField('date', 'inspection_date', ['Date', 'Datum'], REQUIRED_TODAY),
    defineField('location', 'position', ['Location', 'Standort']),
    defineField('section', 'checks', ['Checks', 'Prüfpunkte']),
    ...ITEMS.flat(),
    defineField('section', 'actions', ['Corrective action', 'Maßnahmen'], {
      visibleIf: {
        match: 'any',
        comparisons: ITEM_IDS.map(fieldId => ({
          fieldId,
          operator: 'equals',
          value: DEFECT,
        })),
      },
    }),
    defineField(
      'text',
      'responsible',
      ['Person responsible', 'Verantwortliche Person'],
      REQUIRED,
    ),
    defineField(
      'date',
      'due_date',
      ['To be fixed by', 'Zu beheben bis'],
      REQUIRED,
    ),
    defineField('section', 'completion', ['Completion', 'Abschluss']),
    defineField('date', 'next_inspection', [
      'Next inspection',
      'Nächste Begehung',
    ]),
    defineField(
      'signature',
      'inspector_signature',
      ['Inspector’s signature', 'Unterschrift der prüfenden Person'],
      REQUIRED,
    ),
  ],
};

import {
  createCondition,
  defineField,
  defineTable,
  REQUIRED,
  REQUIRED_CUSTOMER,
  REQUIRED_TODAY,
  translate,
} from './builders';

const ACCEPTED = translate('Accepted', 'Abgenommen');

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d04',
  key: 'handoverRecord',
  category: 'service',
  icon: 'handshake-outline',
  name: translate('Handover record', 'Übergabeprotokoll'),
  description: translate(
    'What was installed, explained and accepted on site.',
    'Was vor Ort installiert, erklärt und abgenommen wurde.',
  ),
  titleFieldId: 'customer',
  fields: [
    defineField('section', 'project', ['Project', 'Projekt']),
    defineField(
      'contact',
      'customer',
      ['Customer', 'Kunde'],
      REQUIRED_CUSTOMER,
    ),
    defineField(
      'date',
      'handover_date',
      ['Date of handover', 'Übergabedatum'],
      REQUIRED_TODAY,
    ),
    defineField('text', 'order_number', ['Order number', 'Auftragsnummer']),
    defineField('section', 'handover', ['Handover', 'Übergabe']),
    defineTable(
      'items',
      ['Installed items', 'Installierte Anlagen'],
      [
        defineField('text', 'item', ['Item', 'Bezeichnung'], REQUIRED),
        defineField('barcode', 'serial_number', [
          'Serial number',
          'Seriennummer',
        ]),
        defineField('checkbox', 'tested', [
          'Tested and working',
          'Funktion geprüft',
        ]),
      ],
      REQUIRED,
    ),
    defineField(
      'multipleChoice',
      'documents',
      ['Handed over', 'Übergeben wurden'],
      {
        options: [
          translate('Manuals', 'Anleitungen'),
          translate('Test certificates', 'Prüfprotokolle'),
          translate('Warranty documents', 'Garantieunterlagen'),
          translate('Keys or access codes', 'Schlüssel oder Zugangscodes'),
        ],
      },
    ),
    defineField('checkbox', 'instructed', [
      'Operation and maintenance were explained',
      'Bedienung und Wartung wurden erklärt',
    ]),
    defineField('photo', 'photos', ['Photos', 'Fotos']),
    defineField('section', 'acceptance', ['Acceptance', 'Abnahme']),
    defineField('choice', 'result', ['Result', 'Ergebnis'], {
      ...REQUIRED,
      options: [
        ACCEPTED,
        translate('Accepted with defects', 'Mit Mängeln abgenommen'),
        translate('Refused', 'Abnahme verweigert'),
      ],
    }),
    defineTable(
      'defects',
      ['Defects', 'Mängel'],
      [
        defineField('text', 'defect', ['Defect', 'Mangel'], REQUIRED),
        defineField(
          'date',
          'due_date',
          ['To be fixed by', 'Zu beheben bis'],
          REQUIRED,
        ),
        defineField('photo', 'photo', ['Photo', 'Foto']),
      ],
      {
        ...REQUIRED,
        visibleIf: {
          match: 'all',
          comparisons: [
            ...createCondition('result', 'isNotEmpty').comparisons,
            ...createCondition('result', 'notEquals', ACCEPTED).comparisons,
          ],
        },
      },
    ),
    defineField(
      'signature',
      'customer_signature',
      ['Customer signature', 'Unterschrift des Kunden'],
      {
        ...REQUIRED,
        agreementText: translate(
          'I confirm the handover with the result recorded above.',
          'Ich bestätige die Übergabe mit dem oben festgehaltenen Ergebnis.',
        ),
      },
    ),
    defineField(
      'signature',
      'installer_signature',
      ['Installer’s signature', 'Unterschrift des Auftragnehmers'],
      REQUIRED,
    ),
  ],
};

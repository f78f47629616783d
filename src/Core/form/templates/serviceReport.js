import {
  createCondition,
  defineField,
  HOURS,
  REQUIRED,
  REQUIRED_CUSTOMER,
  REQUIRED_NOW,
  REQUIRED_TODAY,
  translate,
} from './builders';
import partsTable from './partsTable';

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d01',
  key: 'serviceReport',
  category: 'service',
  icon: 'radiator',
  name: translate('Service report', 'Servicebericht'),
  description: translate(
    'Work done, parts used and the customer’s signature.',
    'Ausgeführte Arbeiten, Material und Unterschrift des Kunden.',
  ),
  titleFieldId: 'customer',
  fields: [
    defineField('section', 'visit', ['Visit details', 'Einsatz']),
    defineField(
      'contact',
      'customer',
      ['Customer', 'Kunde'],
      REQUIRED_CUSTOMER,
    ),
    defineField(
      'date',
      'visit_date',
      ['Date of visit', 'Einsatzdatum'],
      REQUIRED_TODAY,
    ),
    defineField('choice', 'work_type', ['Type of work', 'Art der Arbeit'], {
      ...REQUIRED,
      options: [
        translate('Maintenance', 'Wartung'),
        translate('Repair', 'Reparatur'),
        translate('Inspection', 'Prüfung'),
      ],
    }),
    defineField('text', 'equipment', ['Equipment', 'Anlage oder Gerät']),
    defineField('barcode', 'serial_number', ['Serial number', 'Seriennummer']),
    defineField('section', 'work', ['Work done', 'Ausgeführte Arbeiten']),
    defineField(
      'multilineText',
      'work_description',
      ['Description of work', 'Beschreibung der Arbeiten'],
      REQUIRED,
    ),
    defineField('time', 'start_time', ['Start', 'Beginn'], REQUIRED_NOW),
    defineField('time', 'end_time', ['End', 'Ende'], REQUIRED),
    defineField('calculation', 'hours', ['Time on site', 'Zeit vor Ort'], {
      ...HOURS,
      formula: 'duration(start_time, end_time)',
    }),
    ...partsTable,
    defineField('photo', 'photos', ['Photos', 'Fotos']),
    defineField('section', 'completion', ['Completion', 'Abschluss']),
    defineField('checkbox', 'follow_up', [
      'A follow-up visit is needed',
      'Ein Folgetermin ist nötig',
    ]),
    defineField(
      'multilineText',
      'remaining_work',
      ['Remaining work', 'Offene Arbeiten'],
      { ...REQUIRED, visibleIf: createCondition('follow_up', 'isChecked') },
    ),
    defineField(
      'multilineText',
      'office_note',
      ['Note for the office', 'Notiz für das Büro'],
      {
        isInternal: true,
        helpText: translate(
          'Not shown on the customer’s report.',
          'Erscheint nicht im Bericht für den Kunden.',
        ),
      },
    ),
    defineField(
      'signature',
      'customer_signature',
      ['Customer signature', 'Unterschrift des Kunden'],
      {
        ...REQUIRED,
        agreementText: translate(
          'I confirm the work, times and parts listed above.',
          'Ich bestätige die oben aufgeführten Arbeiten, Zeiten und Materialien.',
        ),
      },
    ),
  ],
};

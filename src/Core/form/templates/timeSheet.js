import {
  createFixedDefault,
  defineField,
  defineTable,
  HOURS,
  REQUIRED,
  REQUIRED_TODAY,
  translate,
} from './builders';

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d05',
  key: 'timeSheet',
  category: 'timeAndDelivery',
  icon: 'clock-outline',
  name: translate('Time sheet', 'Stundenzettel'),
  description: translate(
    'Hours per day and job, with a calculated weekly total.',
    'Stunden je Tag und Auftrag, mit berechneter Wochensumme.',
  ),
  titleFieldId: 'employee',
  fields: [
    defineField('text', 'employee', ['Employee', 'Name'], REQUIRED),
    defineField('date', 'week_start', ['Week starting', 'Woche ab'], REQUIRED),
    defineTable(
      'shifts',
      ['Working times', 'Arbeitszeiten'],
      [
        defineField('date', 'date', ['Date', 'Datum'], REQUIRED_TODAY),
        defineField('text', 'job', ['Job or customer', 'Auftrag oder Kunde']),
        defineField('time', 'start', ['Start', 'Beginn'], REQUIRED),
        defineField('time', 'end', ['End', 'Ende'], {
          ...REQUIRED,
          helpText: translate(
            'An end before the start counts as the next day.',
            'Liegt das Ende vor dem Beginn, zählt es zum nächsten Tag.',
          ),
        }),
        defineField('number', 'break_minutes', ['Break', 'Pause'], {
          unit: 'min',
          decimalPlaces: 0,
          min: 0,
          max: 480,
          defaultValue: createFixedDefault(0),
        }),
        defineField('calculation', 'hours', ['Hours', 'Stunden'], {
          ...HOURS,
          min: 0,
          formula: 'duration(start, end) - ifEmpty(break_minutes, 0) / 60',
        }),
      ],
      REQUIRED,
    ),
    defineField(
      'calculation',
      'total_hours',
      ['Total hours', 'Stunden gesamt'],
      { ...HOURS, formula: 'sum(shifts.hours)' },
    ),
    defineField('multilineText', 'remarks', ['Remarks', 'Bemerkungen']),
    defineField(
      'signature',
      'employee_signature',
      ['Signature', 'Unterschrift'],
      {
        ...REQUIRED,
        agreementText: translate(
          'I confirm that these times are correct and complete.',
          'Ich bestätige, dass diese Zeiten richtig und vollständig sind.',
        ),
      },
    ),
  ],
};

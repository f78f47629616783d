import {
  createCondition,
  createFixedDefault,
  defineField,
  HOURS,
  MONEY,
  REQUIRED,
  REQUIRED_CUSTOMER,
  REQUIRED_TODAY,
  translate,
} from './builders';
import partsTable from './partsTable';

const REPAIRED = translate('Repaired', 'Repariert');

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d02',
  key: 'repairOrder',
  category: 'service',
  icon: 'wrench-outline',
  name: translate('Repair order', 'Reparaturauftrag'),
  description: translate(
    'Fault, diagnosis and fix, with photos before and after.',
    'Störung, Diagnose und Behebung, mit Fotos vorher und nachher.',
  ),
  titleFieldId: 'customer',
  fields: [
    defineField('section', 'order', ['Order', 'Auftrag']),
    defineField(
      'contact',
      'customer',
      ['Customer', 'Kunde'],
      REQUIRED_CUSTOMER,
    ),
    defineField('date', 'order_date', ['Date', 'Datum'], REQUIRED_TODAY),
    defineField(
      'text',
      'equipment',
      ['Equipment', 'Anlage oder Gerät'],
      REQUIRED,
    ),
    defineField('barcode', 'serial_number', ['Serial number', 'Seriennummer']),
    defineField(
      'multilineText',
      'fault',
      ['Reported fault', 'Gemeldete Störung'],
      REQUIRED,
    ),
    defineField('photo', 'photos_before', ['Photos before', 'Fotos vorher']),
    defineField('section', 'repair', ['Repair', 'Reparatur']),
    defineField(
      'multilineText',
      'diagnosis',
      ['Diagnosis and work done', 'Diagnose und ausgeführte Arbeiten'],
      REQUIRED,
    ),
    defineField('choice', 'result', ['Result', 'Ergebnis'], {
      ...REQUIRED,
      options: [
        REPAIRED,
        translate('Parts ordered', 'Teile bestellt'),
        translate('Beyond repair', 'Nicht reparabel'),
      ],
    }),
    defineField('photo', 'photos_after', ['Photos after', 'Fotos nachher'], {
      requiredIf: createCondition('result', 'equals', REPAIRED),
    }),
    defineField('checkbox', 'warranty', [
      'Covered by warranty',
      'Garantiefall',
    ]),
    ...partsTable,
    defineField('number', 'labour_hours', ['Labour', 'Arbeitszeit'], {
      ...REQUIRED,
      ...HOURS,
      min: 0,
    }),
    defineField('section', 'costs', ['Costs', 'Kosten'], {
      visibleIf: createCondition('warranty', 'isNotChecked'),
    }),
    defineField('number', 'hourly_rate', ['Hourly rate', 'Stundensatz'], {
      ...REQUIRED,
      ...MONEY,
      min: 0,
    }),
    defineField('calculation', 'net_total', ['Net total', 'Nettobetrag'], {
      ...MONEY,
      formula: 'labour_hours * hourly_rate + ifEmpty(parts_total, 0)',
    }),
    defineField('number', 'vat_rate', ['VAT rate', 'Umsatzsteuersatz'], {
      ...REQUIRED,
      unit: '%',
      min: 0,
      max: 100,
      defaultValue: createFixedDefault(translate(20, 19)),
    }),
    defineField(
      'calculation',
      'gross_total',
      ['Total with VAT', 'Bruttobetrag'],
      { ...MONEY, formula: 'net_total * (1 + vat_rate / 100)' },
    ),
    defineField('section', 'acceptance', ['Acceptance', 'Abnahme']),
    defineField(
      'signature',
      'customer_signature',
      ['Customer signature', 'Unterschrift des Kunden'],
      {
        ...REQUIRED,
        agreementText: translate(
          'I ordered this repair and confirm the work and costs listed above.',
          'Ich habe diese Reparatur beauftragt und bestätige die oben aufgeführten Arbeiten und Kosten.',
        ),
      },
    ),
  ],
};

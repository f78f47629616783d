import {
  createCondition,
  createFixedDefault,
  defineField,
  defineTable,
  REQUIRED,
  REQUIRED_CUSTOMER,
  REQUIRED_NOW,
  REQUIRED_QUANTITY,
  REQUIRED_TODAY,
  translate,
} from './builders';

const PIECES = translate('Pieces', 'Stück');
const IF_DAMAGED = {
  ...REQUIRED,
  visibleIf: createCondition('items_damaged', 'isChecked'),
};

export default {
  id: '5d0f6c0e-3b0a-4f0c-9a51-7c1e2a9b4d06',
  key: 'deliveryNote',
  category: 'timeAndDelivery',
  icon: 'truck-outline',
  name: translate('Delivery note', 'Lieferschein'),
  description: translate(
    'Items and quantities, signed for on receipt.',
    'Artikel und Mengen, bei Empfang quittiert.',
  ),
  titleFieldId: 'recipient',
  fields: [
    defineField(
      'contact',
      'recipient',
      ['Recipient', 'Empfänger'],
      REQUIRED_CUSTOMER,
    ),
    defineField('barcode', 'order_number', ['Order number', 'Auftragsnummer']),
    defineField(
      'date',
      'delivery_date',
      ['Date of delivery', 'Lieferdatum'],
      REQUIRED_TODAY,
    ),
    defineField(
      'time',
      'delivery_time',
      ['Time of delivery', 'Uhrzeit'],
      REQUIRED_NOW,
    ),
    defineField('location', 'position', ['Place of delivery', 'Lieferort']),
    defineTable(
      'items',
      ['Items', 'Positionen'],
      [
        defineField('text', 'item', ['Item', 'Artikel'], REQUIRED),
        defineField('barcode', 'article_number', [
          'Article number',
          'Artikelnummer',
        ]),
        defineField(
          'number',
          'quantity',
          ['Quantity', 'Menge'],
          REQUIRED_QUANTITY,
        ),
        defineField('choice', 'unit', ['Unit', 'Einheit'], {
          ...REQUIRED,
          options: [
            PIECES,
            translate('Boxes', 'Kartons'),
            translate('Pallets', 'Paletten'),
            'kg',
          ],
          defaultValue: createFixedDefault(PIECES),
        }),
        defineField('checkbox', 'damaged', ['Damaged', 'Beschädigt']),
        defineField('text', 'damage', ['Damage', 'Schaden'], IF_DAMAGED),
        defineField(
          'photo',
          'damage_photo',
          ['Photo of the damage', 'Foto des Schadens'],
          IF_DAMAGED,
        ),
      ],
      REQUIRED,
    ),
    defineField('checkbox', 'unattended', [
      'Left without a recipient present',
      'In Abwesenheit abgestellt',
    ]),
    defineField(
      'photo',
      'delivery_photo',
      ['Photo of the delivery', 'Foto der Lieferung'],
      { requiredIf: createCondition('unattended', 'isChecked') },
    ),
    defineField(
      'signature',
      'recipient_signature',
      ['Recipient’s signature', 'Unterschrift des Empfängers'],
      {
        ...REQUIRED,
        visibleIf: createCondition('unattended', 'isNotChecked'),
        agreementText: translate(
          'I received the items in the condition recorded above.',
          'Ich habe die Ware im oben festgehaltenen Zustand erhalten.',
        ),
      },
    ),
  ],
};

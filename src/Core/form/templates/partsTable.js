import {
  defineField,
  defineTable,
  MONEY,
  REQUIRED,
  REQUIRED_QUANTITY,
} from './builders';

/** A priced parts list and its total, `parts_total`. */
export default [
  defineTable(
    'parts',
    ['Parts used', 'Verwendetes Material'],
    [
      defineField('text', 'part', ['Part', 'Artikel'], REQUIRED),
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
      defineField('number', 'unit_price', ['Unit price', 'Einzelpreis'], {
        ...REQUIRED,
        ...MONEY,
        min: 0,
      }),
      defineField('calculation', 'amount', ['Amount', 'Betrag'], {
        ...MONEY,
        formula: 'quantity * unit_price',
      }),
    ],
  ),
  defineField('calculation', 'parts_total', ['Parts total', 'Summe Material'], {
    ...MONEY,
    formula: 'sum(parts.amount)',
  }),
];

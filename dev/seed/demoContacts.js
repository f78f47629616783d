import { createContactPayload } from '../../src/Core/contacts/contact';

// All people and companies are fictional.
const createContacts = (kind, rows) =>
  rows.map(([firstName, lastName, company, notes], index) =>
    createContactPayload({
      kind,
      firstName,
      lastName,
      company,
      notes,
      phone: `+1 202 555 01${String(index + 40)}`,
      email: `${firstName}.${lastName}@example.com`.toLowerCase(),
      address: `Hafenstraße ${3 + index * 7}, 24103 Kiel`,
    }),
  );

export const DEMO_CUSTOMERS = createContacts('customer', [
  [
    'Maja',
    'Lindqvist',
    'Lindqvist Bakery',
    'Boiler room is behind the flour store. Ring at the side door.',
  ],
  ['Henrik', 'Dahl', 'Hotel Seeblick'],
  ['Samira', 'Okafor', 'Birkenhof School'],
  ['Ole', 'Petersen', 'Fährhaus Inn'],
  ['Ines', 'Marten', 'Café Mole'],
  ['Karl', 'Kranich', 'Kranich Dental'],
]);

export const DEMO_SUPPLIERS = createContacts('supplier', [
  ['Greta', 'Falk', 'Falk Heating Parts'],
  ['Tomas', 'Reiner', 'Küstenrohr Wholesale'],
]);

// Column headers of Excel lists and of Outlook, Google, Thunderbird and Sealsheet
// exports. Case, accents and punctuation are ignored. Where several columns have
// one target, the alias listed first takes precedence.
export const HEADER_ALIASES = {
  firstName: 'first name, given name, forename, first, vorname, vornamen',
  lastName:
    'last name, family name, surname, last, nachname, familienname, zuname',
  fullName: `full name, contact name, contact person, contact, ansprechpartner,
    ansprechpartnerin, kontaktperson, kontakt, vollständiger name, display name,
    anzeigename, name`,
  company: `company, company name, organisation, organization, organization name,
    organisation name, organization 1 name, business name, account name, employer,
    firma, firmenname, unternehmen, betrieb, customer, customer name, supplier,
    kunde, kundenname, lieferant`,
  kind: 'kind, contact type, type, art, kontaktart, kontakttyp, typ',
  phone: `phone, phone number, phone no, telephone, telephone number, tel, tel no,
    telefon, telefonnummer, telefon nr, tel nr, rufnummer, festnetz, landline,
    primary phone, haupttelefon, business phone, work phone, office phone,
    phone work, telefon geschäftlich, tel geschäftlich, telefon dienstlich,
    tel dienstlich, business phone 2, telefon geschäftlich 2, company main phone,
    telefon firma, home phone, phone home, telefon privat, tel privat, home phone 2,
    telefon privat 2, other phone, weiteres telefon, phone 1, telefon 1, phone 2,
    telefon 2`,
  mobile: `mobile, mobile phone, mobile number, mobile no, cell, cell phone, mobil,
    mobiltelefon, mobilnummer, mobilfunk, mobil tel nr, telefon mobil, tel mobil,
    handy, handynummer, mobiltelefon 2`,
  email: `email, email address, mail, email adresse, mailadresse, primary email,
    primäre email adresse, work email, business email, email 1, email 2,
    email 2 address, email 2 adresse, secondary email, sekundäre email adresse,
    email 3, email 3 address, email 3 adresse`,
  notes: `notes, note, comments, comment, remarks, notizen, notiz, bemerkung,
    bemerkungen, anmerkung, anmerkungen, kommentar`,
};

export const ADDRESS_ALIASES = {
  address: 'address, formatted, postal address, adresse, anschrift',
  street: `street, street address, address 1, address line 1, straße, str, straße hausnummer,
    straße und hausnummer, straße nr, street 2, address 2, address line 2,
    extended address, straße 2, adresse 2, adresszusatz, street 3, straße 3`,
  houseNumber: 'house number, hausnummer, hausnr',
  postalCode: `postal code, postcode, zip, zip code, zip postal code, plz,
    postleitzahl`,
  city: 'city, town, ort, stadt, wohnort, plz ort',
  region: 'state, region, county, province, bundesland, bundesland kanton',
  country: 'country, country region, land, land region',
};

// Prefixes or suffixes that tell a contact's addresses apart, in order of precedence.
export const ADDRESS_QUALIFIERS = [
  'business, work, geschäftlich, dienstlich',
  'address 1',
  'home, privat',
  'address 2',
  'other, weitere, weiterer, weiteres',
  'address 3',
];

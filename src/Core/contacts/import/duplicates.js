import { normalizeSearchText } from '../../format';
import { getPersonName } from '../contact';

const normalizePhone = (phone = '') => phone.replace(/\D/g, '');

/**
 * Returns the keys that identify a contact. Two contacts are duplicates if they
 * share a key: the same name and company, and either a common e-mail address or
 * number or, lacking those, the same postal address.
 */
export const getDuplicateKeys = payload => {
  const name = normalizeSearchText(
    `${getPersonName(payload)}|${payload.company}`,
  );
  const details = [
    payload.email?.toLowerCase(),
    normalizePhone(payload.phone),
    normalizePhone(payload.mobile),
  ].filter(Boolean);
  return details.length > 0
    ? details.map(detail => `${name}|${detail}`)
    : [`${name}|${normalizeSearchText(payload.address ?? '')}`];
};

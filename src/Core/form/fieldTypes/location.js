import { defineFieldType } from './defineFieldType';

// Five decimal places of a degree resolve about one metre.
const COORDINATE_DECIMAL_PLACES = 5;

const isWithin = (value, limit) =>
  Number.isFinite(value) && Math.abs(value) <= limit;

const format = (field, { latitude, longitude, accuracy }) => {
  // Map services expect a decimal point in every locale.
  const coordinates = [latitude, longitude]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_PLACES))
    .join(', ');
  return Number.isFinite(accuracy)
    ? `${coordinates} (±${Math.round(accuracy)} m)`
    : coordinates;
};

export default defineFieldType({
  type: 'location',
  icon: 'map-marker-outline',
  valueKind: 'location',
  parse: value =>
    isWithin(value.latitude, 90) && isWithin(value.longitude, 180)
      ? value
      : undefined,
  format,
});

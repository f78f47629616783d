import note from './note';

export default {
  ...note,
  type: 'section',
  icon: 'view-agenda-outline',
  canBeColumn: false,
};

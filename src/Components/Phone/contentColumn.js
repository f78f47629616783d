/** Centres content and limits its line length on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
};

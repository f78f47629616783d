import text from './text';

export default {
  ...text,
  type: 'multilineText',
  icon: 'text-long',
  getTitle: answer => answer.split('\n')[0],
};

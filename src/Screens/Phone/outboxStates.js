const APPEARANCES = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  queued: { icon: 'clock-outline', tone: 'primary' },
  sending: { icon: 'arrow-up', tone: 'primary' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  returned: { icon: 'undo-variant', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  approved: { icon: 'check-all', tone: 'success' },
  replaced: { icon: 'history', tone: 'neutral' },
};

const getStateName = ({ state, review }) => {
  if (state !== 'sent' || !review) {
    return state;
  }
  if (!review.isCurrent || review.state === 'returned') {
    return 'replaced';
  }
  return review.state === 'approved' ? 'approved' : 'sent';
};

/** Returns the icon, tone and translation key of an outbox item's state. A sent item shows its review result. */
export const getStateAppearance = item => {
  const name = getStateName(item);
  return { ...APPEARANCES[name], labelKey: `outbox:states.${name}` };
};

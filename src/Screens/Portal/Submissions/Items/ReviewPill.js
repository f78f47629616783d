import { useTranslation } from 'react-i18next';
import StatusPill from '../../../../Components/StatusPill';
import { useTheme } from '../../../../Themes';

const APPEARANCES = {
  pending: { tone: 'primary', icon: 'eye-outline' },
  approved: { tone: 'success', icon: 'check' },
  returned: { tone: 'warning', icon: 'arrow-u-left-top' },
  replaced: { tone: 'neutral', icon: 'history' },
};

/** A submission's review state, or "Replaced" once a newer revision exists. */
const ReviewPill = ({ submission, isOnTint }) => {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const state = submission.isCurrent ? submission.reviewState : 'replaced';

  return (
    <StatusPill
      label={t(`reviewStates.${state}`)}
      style={isOnTint && { backgroundColor: colors.card }}
      {...APPEARANCES[state]}
    />
  );
};

export default ReviewPill;

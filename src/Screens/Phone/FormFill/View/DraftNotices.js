import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../../Components/Banner';
import useValueText from '../../../../Components/FormFields/useValueText';
import { selectRecord } from '../../../../Redux/selectors';
import ReviewBanner from '../../ReviewBanner';
import TrialEndedBanner from '../../TrialEndedBanner';

/** What the user should know before filling in: the office's comment or note, and answers without a field. */
const DraftNotices = ({ draft: { correction, taskId, orphanedValues } }) => {
  const { t } = useTranslation('fill');
  const { formatAnswer } = useValueText();
  const taskNote = useSelector(
    state => selectRecord(state, 'task', taskId)?.payload?.note,
  );

  const describeOrphan = ({ field, value, tableField }) =>
    `${tableField ? `${tableField.label}, ` : ''}${field.label}: ${formatAnswer(
      field,
      value,
    )}`;

  return (
    <>
      <TrialEndedBanner />
      {correction && (
        <ReviewBanner
          reviewerName={correction.reviewerName}
          comment={correction.comment}
        />
      )}
      {correction && <Banner message={t('correctionHint')} />}
      {Boolean(taskNote) && (
        <Banner
          icon="message-text-outline"
          title={t('taskNote')}
          message={taskNote}
        />
      )}
      {orphanedValues?.length > 0 && (
        <Banner
          tone="warning"
          title={t('orphanedValues.title')}
          message={[
            t('orphanedValues.message'),
            ...orphanedValues.map(describeOrphan),
          ].join('\n')}
        />
      )}
    </>
  );
};

export default memo(DraftNotices);

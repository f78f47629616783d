import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import { getReportNumber } from '../../../../Core/export/reportNumber';
import { makeStyles } from '../../../../Themes';

/** Returns the answer of the title field, or else the report number. */
export const getDisplayTitle = ({ id, title }) => title || getReportNumber(id);

/** Names a submission in a table. An unreadable one is named by its id. */
const TitleCell = ({ submission, isActive, isFormShown }) => {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const { id, errorCode, revisesId, formName } = submission;
  const detail = errorCode
    ? id
    : [isFormShown && formName, revisesId && t('correction')]
        .filter(Boolean)
        .join(' · ');

  return (
    <View style={styles.cell}>
      {errorCode && <Icon name="alert-circle" size={18} color="danger" />}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={isActive ? 'primary' : 'text'}
          numberOfLines={1}
        >
          {errorCode ? t('unreadable.title') : getDisplayTitle(submission)}
        </Text>
        {Boolean(detail) && (
          <Text variant="captionSmall" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));

export default TitleCell;

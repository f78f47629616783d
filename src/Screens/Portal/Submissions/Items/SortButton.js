import { useTranslation } from 'react-i18next';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { makeStyles } from '../../../../Themes';

/** The "Received" column title, which reverses the order. */
const SortButton = ({ order, onChange }) => {
  const { t } = useTranslation('submissions');
  const styles = useStyles();
  const isNewestFirst = order === 'newest';

  return (
    <Touchable
      aria-label={t(`order.${order}`)}
      onPress={() => onChange(isNewestFirst ? 'oldest' : 'newest')}
      style={styles.button}
    >
      <Text variant="captionStrong">{t('columns.received')}</Text>
      <Icon
        name={isNewestFirst ? 'arrow-down' : 'arrow-up'}
        size={16}
        color="text"
      />
    </Touchable>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    outlineOffset: -2,
  },
}));

export default SortButton;

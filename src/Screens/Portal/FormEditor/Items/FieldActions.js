import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../../Components/IconButton';
import { makeStyles } from '../../../../Themes';
import useFieldActions from '../useFieldActions';

/** The duplicate and delete buttons of a field, or of a column of `table`. */
const FieldActions = ({ field, table }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { handleDuplicate, handleDelete } = useFieldActions();
  const { label } = field;

  return (
    <View style={styles.actions}>
      <IconButton
        size="small"
        icon="content-copy"
        label={t('duplicateNamed', { label })}
        onPress={() => handleDuplicate(field)}
      />
      <IconButton
        size="small"
        icon="trash-can-outline"
        label={t('deleteNamed', { label })}
        onPress={() => handleDelete(field, table)}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', marginRight: spacing.sm },
}));

export default FieldActions;

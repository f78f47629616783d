import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import { makeStyles } from '../../../../Themes';

/** The focusable grip of a list item. `draggable` is the result of `useDraggable`. */
const DragHandle = ({ label, draggable }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();

  return (
    <View
      ref={draggable.setActivatorNodeRef}
      {...draggable.attributes}
      {...draggable.listeners}
      aria-label={t('drag.move', { label })}
      style={styles.handle}
    >
      <Icon name="drag-vertical" size={20} />
    </View>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  handle: {
    width: 32,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    cursor: 'grab',
    touchAction: 'none',
    outlineOffset: -2,
  },
}));

export default DragHandle;

import { useDraggable } from '@dnd-kit/core';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { FIELD_TYPES } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import DragHandle from '../DragAndDrop/DragHandle';
import { useEditor } from '../EditorContext';
import FieldActions from '../Items/FieldActions';
import FieldLabel from '../Items/FieldLabel';
import useScrollToSelection from '../useScrollToSelection';
import FieldSettings from './FieldSettings';

const ColumnRow = ({ column, table, index }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { selection, selectionRequest, problems, selectField } = useEditor();
  const { id, type, label } = column;
  const draggable = useDraggable({
    id,
    data: { type, label, field: column, index },
    attributes: { roleDescription: t('drag.role') },
  });

  const isExpanded = selection?.field === column;
  const hasProblem = problems.some(({ columnId }) => columnId === id);

  const columnRef = useScrollToSelection(isExpanded ? selectionRequest : null);

  return (
    <View
      ref={columnRef}
      style={[
        styles.column,
        isExpanded && styles.expanded,
        hasProblem && styles.invalid,
        draggable.isDragging && styles.dragged,
      ]}
    >
      <View
        ref={draggable.setNodeRef}
        style={[styles.row, isExpanded && styles.expandedRow]}
      >
        <DragHandle label={label} draggable={draggable} />
        <Touchable
          aria-label={t('columns.edit', { label })}
          aria-expanded={isExpanded}
          onPress={() => selectField(isExpanded ? table.id : id)}
          style={styles.button}
        >
          <Icon
            name={hasProblem ? 'alert-circle' : FIELD_TYPES[type].icon}
            size={18}
            color={hasProblem ? 'danger' : 'primary'}
          />
          <FieldLabel field={column} variant="label" style={styles.label} />
          {!isExpanded && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.detail}
            >
              {column.formula || t(`form:fieldTypes.${type}`)}
            </Text>
          )}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {isExpanded && <FieldActions field={column} table={table} />}
      </View>
      {isExpanded && (
        <View role="group" aria-label={t('columns.settings')}>
          <FieldSettings field={column} table={table} />
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  column: {
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  expanded: { borderColor: colors.primaryMuted },
  invalid: { borderColor: colors.danger },
  dragged: { borderStyle: 'dashed', opacity: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center' },
  expandedRow: { backgroundColor: colors.primaryTint },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 38,
    paddingRight: spacing.sm,
    outlineOffset: -2,
  },
  label: { flex: 1 },
  detail: { maxWidth: '45%' },
}));

export default ColumnRow;

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import FieldError from '../../../../Components/FieldError';
import Menu from '../../../../Components/Portal/Menu';
import Text from '../../../../Components/Text';
import { FIELD_TYPES } from '../../../../Core/form';
import { moveField } from '../../../../Core/form/editing';
import DragArea from '../DragAndDrop/DragArea';
import DropSlot from '../DragAndDrop/DropSlot';
import { useEditor } from '../EditorContext';
import useFieldActions from '../useFieldActions';
import useFieldSettings from '../useFieldSettings';
import ColumnRow from './ColumnRow';
import SettingsGroup from './SettingsGroup';
import SettingsHeading from './SettingsHeading';

const COLUMN_TYPES = Object.values(FIELD_TYPES).filter(
  ({ canBeColumn }) => canBeColumn,
);
const SLOT_HEIGHT = 4;

/** The reorderable columns of a table. The selected one is expanded. */
const ColumnSettings = ({ table }) => {
  const { t } = useTranslation('editor');
  const { editSchema } = useEditor();
  const { handleAdd } = useFieldActions();
  const { getError } = useFieldSettings(table);
  const { columns } = table;

  return (
    <SettingsGroup>
      <SettingsHeading title={t('columns.title')} count={columns.length}>
        <Menu
          label={t('columns.add')}
          items={COLUMN_TYPES.map(({ type, icon }) => ({
            title: t(`form:fieldTypes.${type}`),
            icon,
            onPress: () => handleAdd(type, columns.length, table.id),
          }))}
          renderTrigger={({ ref, onPress, isOpen }) => (
            <Button
              ref={ref}
              variant="text"
              size="small"
              icon="plus"
              title={t('columns.add')}
              aria-haspopup="menu"
              aria-expanded={isOpen}
              onPress={onPress}
            />
          )}
        />
      </SettingsHeading>
      {columns.length === 0 ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('columns.empty')}
        </Text>
      ) : (
        <DragArea
          onDrop={({ field }, index) =>
            editSchema(schema => moveField(schema, field.id, index))
          }
        >
          <View>
            {columns.map((column, index) => (
              <Fragment key={column.id}>
                <DropSlot index={index} height={SLOT_HEIGHT} />
                <ColumnRow column={column} table={table} index={index} />
              </Fragment>
            ))}
            <DropSlot index={columns.length} height={SLOT_HEIGHT} />
          </View>
        </DragArea>
      )}
      <FieldError message={getError('columns')} />
    </SettingsGroup>
  );
};

export default ColumnSettings;

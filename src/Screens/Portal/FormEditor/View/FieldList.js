import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import EmptyState from '../../../../Components/EmptyState';
import { findField } from '../../../../Core/form';
import { makeStyles } from '../../../../Themes';
import DropSlot from '../DragAndDrop/DropSlot';
import { useEditor } from '../EditorContext';
import FieldCard from '../Items/FieldCard';

const SLOT_HEIGHT = 8;

const FieldList = () => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { schema, selection, selectionRequest, problems, selectField } =
    useEditor();
  const { fields, titleFieldId } = schema;
  const selectedField = selection?.table ?? selection?.field;
  const sections = fields.filter(({ type }) => type === 'section');

  const getError = field => {
    const problem = problems.find(({ fieldId }) => fieldId === field.id);
    const message = problem && t(`problems.${problem.code}`, problem.params);
    const column = findField(field.columns ?? [], problem?.columnId);
    return column ? `${column.label}: ${message}` : message;
  };

  return (
    <ScrollView
      role="region"
      aria-label={t('fieldList.title')}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          <DropSlot index={index} height={SLOT_HEIGHT} />
          <FieldCard
            field={field}
            index={index}
            sectionNumber={sections.indexOf(field) + 1}
            selectionRequest={field === selectedField ? selectionRequest : null}
            isTitle={field.id === titleFieldId}
            error={getError(field)}
            onSelect={selectField}
          />
        </Fragment>
      ))}
      <DropSlot index={fields.length} height={SLOT_HEIGHT} />
      {fields.length === 0 && (
        <View style={styles.emptyFrame}>
          <EmptyState
            isCompact
            icon="plus"
            title={t('fieldList.emptyTitle')}
            message={t('fieldList.emptyMessage')}
          />
        </View>
      )}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  scroller: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 800,
    paddingHorizontal: '4%',
    paddingTop: spacing.sm,
    paddingBottom: 80,
  },
  emptyFrame: {
    minHeight: 320,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderStyle: 'dashed',
    borderColor: colors.primaryMuted,
  },
}));

export default FieldList;

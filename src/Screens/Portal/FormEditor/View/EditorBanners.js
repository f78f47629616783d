import { useTranslation } from 'react-i18next';
import Banner from '../../../../Components/Banner';
import { locateField } from '../../../../Core/form/editing';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';

/** Says why the form cannot be published. */
const EditorBanners = ({ isArchived }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { schema, problems, areAllProblemsShown, selectField } = useEditor();
  const [problem] = areAllProblemsShown ? problems : [];
  const field =
    problem && locateField(schema, problem.columnId ?? problem.fieldId)?.field;
  const message = problem && t(`problems.${problem.code}`, problem.params);

  return (
    <>
      {isArchived && (
        <Banner
          tone="neutral"
          message={t('archivedNotice')}
          style={styles.banner}
        />
      )}
      {problem && (
        <Banner
          tone="danger"
          title={t('problemCount', { count: problems.length })}
          message={
            field
              ? `${field.label.trim() || t('untitled')}: ${message}`
              : message
          }
          action={
            field && {
              title: t('showField'),
              onPress: () => selectField(field.id),
            }
          }
          style={styles.banner}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  banner: {
    borderRadius: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));

export default EditorBanners;

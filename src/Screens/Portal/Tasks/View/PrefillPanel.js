import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../../Components/Card';
import Divider from '../../../../Components/Divider';
import EmptyState from '../../../../Components/EmptyState';
import ErrorState from '../../../../Components/ErrorState';
import FormRenderer from '../../../../Components/FormFields/FormRenderer';
import OverlayFrame from '../../../../Components/Portal/OverlayFrame';
import Spinner from '../../../../Components/Spinner';
import Text from '../../../../Components/Text';
import { selectFormContacts } from '../../../../Redux/formContactSelectors';
import { makeStyles, useTheme } from '../../../../Themes';

const PrefillPanel = ({ editor, formRef }) => {
  const { t } = useTranslation('tasks');
  const { radii } = useTheme();
  const styles = useStyles();
  const { input, schema, options } = editor;
  const contacts = useSelector(
    state => schema && selectFormContacts(state, schema),
  );

  const renderContent = () => {
    if (!input.formId) {
      return (
        <EmptyState
          icon="pencil-outline"
          title={t('editor.chooseForm')}
          isCompact
        />
      );
    }
    if (options.error) {
      return <ErrorState error={options.error} onRetry={options.reload} />;
    }
    return schema ? (
      <FormRenderer
        key={input.formId}
        ref={formRef}
        mode="prefill"
        schema={schema}
        values={editor.values}
        onChange={editor.changeValues}
        contacts={contacts}
      />
    ) : (
      <Spinner isFilling />
    );
  };

  return (
    <Card isPadded={false} style={styles.card}>
      <OverlayFrame borderRadius={radii.card} style={styles.frame}>
        <View style={styles.header}>
          <Text variant="bodyLargeStrong" headingLevel={2}>
            {t('editor.answers')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('editor.answersHint')}
          </Text>
        </View>
        <Divider />
        {renderContent()}
      </OverlayFrame>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { flex: 3, overflow: 'hidden' },
  frame: { flex: 1 },
  header: { padding: spacing.lg },
}));

export default PrefillPanel;

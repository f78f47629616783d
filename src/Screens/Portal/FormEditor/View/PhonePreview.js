import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import FormRenderer from '../../../../Components/FormFields/FormRenderer';
import OverlayFrame from '../../../../Components/Portal/OverlayFrame';
import Text from '../../../../Components/Text';
import TouchDensity from '../../../../Components/TouchDensity';
import { usePlatform } from '../../../../Context/PlatformContext';
import { createInitialValues } from '../../../../Core/form';
import useToast from '../../../../Hooks/useToast';
import { selectFormContacts } from '../../../../Redux/formContactSelectors';
import { makeStyles } from '../../../../Themes';
import { useEditor } from '../EditorContext';

const BEZEL_WIDTH = 8;
const SCREEN_RADIUS = 28;

const PreviewForm = ({ schema, selectedFieldId, onReset }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { clock } = usePlatform();
  const { showToast } = useToast();
  const contacts = useSelector(state => selectFormContacts(state, schema));
  const rendererRef = useRef(null);
  const [values, setValues] = useState(() =>
    createInitialValues(schema, { nowMs: clock.now() }),
  );

  const handleCheck = () => {
    if (rendererRef.current.validate()) {
      showToast(t('preview.valid'));
    }
  };

  return (
    <>
      <FormRenderer
        ref={rendererRef}
        schema={schema}
        values={values}
        contacts={contacts}
        onChange={setValues}
        selectedFieldId={selectedFieldId}
      />
      <View style={styles.footer}>
        <Button
          variant="outline"
          title={t('preview.reset')}
          onPress={onReset}
          style={styles.button}
        />
        <Button
          title={t('preview.check')}
          onPress={handleCheck}
          style={styles.button}
        />
      </View>
    </>
  );
};

/** The edited form in the phone's own components. Its answers are never stored. */
const PhonePreview = () => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { content, selection } = useEditor();
  const schema = useDeferredValue(content.schema);
  const [resetCount, setResetCount] = useState(0);
  // Defaults apply when a form is started, so changing one restarts the preview.
  const defaults = schema.fields
    .map(field => field.defaultValue)
    .filter(Boolean);

  return (
    <View role="region" aria-label={t('preview.title')} style={styles.pane}>
      <View style={styles.phone}>
        <OverlayFrame borderRadius={SCREEN_RADIUS} style={styles.screen}>
          <View style={styles.header}>
            <Text
              variant="header"
              color="onHeader"
              align="center"
              numberOfLines={1}
            >
              {content.name}
            </Text>
            <Text
              variant="captionSmall"
              color="onHeaderSecondary"
              align="center"
            >
              {t('preview.subtitle')}
            </Text>
          </View>
          <TouchDensity>
            <PreviewForm
              key={JSON.stringify([resetCount, defaults])}
              schema={schema}
              selectedFieldId={(selection?.table ?? selection?.field)?.id}
              onReset={() => setResetCount(resetCount + 1)}
            />
          </TouchDensity>
        </OverlayFrame>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  pane: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: 376,
    maxHeight: 820,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    borderWidth: BEZEL_WIDTH,
    borderColor: colors.inverseSurface,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  screen: { flex: 1 },
  header: {
    padding: spacing.md,
    paddingTop: spacing.lg,
    backgroundColor: colors.header,
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));

export default PhonePreview;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../../Components/Banner';
import Button from '../../../../Components/Button';
import Checkbox from '../../../../Components/Checkbox';
import CopyableText from '../../../../Components/CopyableText';
import ErrorBanner from '../../../../Components/ErrorBanner';
import Text from '../../../../Components/Text';
import useDocumentTitle from '../../../../Hooks/useDocumentTitle';
import { makeStyles } from '../../../../Themes';
import KeyQrCode from '../../../Account/View/KeyQrCode';
import KeySheet from './KeySheet';

/** Shows the new tenant key and lets the user go on only after confirming that it is stored. */
const StoreKeyCard = ({
  tenantName,
  tenantKey,
  error,
  isPending,
  onContinue,
}) => {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [isStored, setIsStored] = useState(false);
  useDocumentTitle(t('storeKey.title'));

  return (
    <View style={styles.card}>
      <View style={styles.qrPane}>
        <KeyQrCode tenantKey={tenantKey} />
        <View style={styles.texts}>
          <Text variant="header" align="center" numberOfLines={2}>
            {tenantName}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('key.scanHint')}
          </Text>
        </View>
        <Button
          variant="outline"
          icon="printer-outline"
          title={t('key.print')}
          onPress={() => window.print()}
        />
      </View>
      <View style={styles.keyPane}>
        <View style={styles.texts}>
          <Text variant="headline" headingLevel={1}>
            {t('storeKey.title')}
          </Text>
          <Text color="textSecondary">{t('storeKey.message')}</Text>
        </View>
        <CopyableText
          label={t('key.label')}
          text={tenantKey}
          testID="tenant-key"
        />
        <Banner
          tone="warning"
          title={t('storeKey.warningTitle')}
          message={t('storeKey.warningMessage')}
          style={styles.warning}
        />
        <View style={styles.confirmation}>
          <Checkbox
            label={t('storeKey.confirmation')}
            isChecked={isStored}
            onChange={setIsStored}
            style={[styles.checkbox, isStored && styles.checkedCheckbox]}
          />
          <ErrorBanner error={error} />
          <Button
            title={t('storeKey.submit')}
            isDisabled={!isStored}
            isLoading={isPending}
            onPress={onContinue}
          />
        </View>
      </View>
      <KeySheet tenantName={tenantName} tenantKey={tenantKey} />
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: 960,
    borderRadius: radii.signInCard,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  qrPane: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 360,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: 39,
    backgroundColor: colors.primaryTint,
  },
  keyPane: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 440,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: 39,
  },
  texts: { gap: 6 },
  warning: { padding: spacing.lg },
  confirmation: { gap: spacing.lg },
  checkbox: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderStrong,
  },
  checkedCheckbox: { borderColor: colors.primary },
}));

export default StoreKeyCard;

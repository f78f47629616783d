import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import ErrorBanner from '../../../../Components/ErrorBanner';
import Field from '../../../../Components/Field';
import Icon from '../../../../Components/Icon';
import TextField from '../../../../Components/TextField';
import {
  pickLogo,
  saveTenantProfile,
} from '../../../../Controllers/team/tenantProfile';
import useAction from '../../../../Hooks/useAction';
import useErrorText from '../../../../Hooks/useErrorText';
import useLeaveGuard from '../../../../Hooks/useLeaveGuard';
import useToast from '../../../../Hooks/useToast';
import {
  selectIsTrialEnded,
  selectProfile,
  selectSyncState,
} from '../../../../Redux/selectors';
import { makeStyles, printColors } from '../../../../Themes';
import SettingsCard from './SettingsCard';

const MAX_ADDRESS_LENGTH = 400;

/** The logo and address that head every PDF report. */
const LetterheadSettings = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const styles = useStyles();
  const getErrorText = useErrorText();
  const { showToast } = useToast();
  const profile = useSelector(selectProfile);
  const isReadOnly = useSelector(
    state => selectIsTrialEnded(state) || !selectSyncState(state).hasSynced,
  );
  // A copy of the profile from the first edit on, so that it keeps the revision that was edited.
  const [draft, setDraft] = useState(null);
  const storedValues = {
    address: '',
    logoUri: null,
    ...profile?.payload,
    revision: profile?.revision ?? 0,
  };
  const { address, logoUri } = draft ?? storedValues;
  const editDraft = changes =>
    setDraft(current => ({ ...(current ?? storedValues), ...changes }));
  useLeaveGuard(draft !== null);

  const picking = useAction(async () => {
    const pickedUri = await dispatch(pickLogo());
    if (pickedUri) {
      editDraft({ logoUri: pickedUri });
    }
  });

  const saving = useAction(async () => {
    await dispatch(saveTenantProfile(draft));
    setDraft(null);
    showToast(t('letterhead.saved'));
  });

  const discardDraft = () => {
    setDraft(null);
    saving.clearError();
  };

  return (
    <SettingsCard
      icon="file-document-outline"
      title={t('letterhead.title')}
      description={t('letterhead.description')}
      actions={
        <>
          <Button
            title={t('team:saveChanges')}
            isDisabled={!draft}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
          {draft && (
            <Button
              variant="neutral"
              title={t('letterhead.discard')}
              onPress={discardDraft}
            />
          )}
        </>
      }
    >
      <Field
        label={t('letterhead.logo')}
        error={picking.error && getErrorText(picking.error)}
      >
        <View style={styles.logoRow}>
          <View style={[styles.logoFrame, logoUri && styles.filledLogoFrame]}>
            {logoUri ? (
              <Image
                source={{ uri: logoUri }}
                aria-label={t('letterhead.logo')}
                resizeMode="contain"
                style={styles.logo}
              />
            ) : (
              <Icon name="image-outline" size={28} />
            )}
          </View>
          <Button
            variant="tonal"
            icon="tray-arrow-up"
            title={t(
              logoUri ? 'letterhead.replaceLogo' : 'letterhead.chooseLogo',
            )}
            isDisabled={isReadOnly}
            onPress={picking.run}
          />
          {logoUri && (
            <Button
              variant="dangerText"
              title={t('common:remove')}
              isDisabled={isReadOnly}
              onPress={() => editDraft({ logoUri: null })}
            />
          )}
        </View>
      </Field>
      <TextField
        multiline
        label={t('letterhead.address')}
        hint={t('letterhead.addressHint')}
        maxLength={MAX_ADDRESS_LENGTH}
        value={address}
        onChangeText={text => editDraft({ address: text })}
        isDisabled={isReadOnly || saving.isPending}
        inputStyle={styles.address}
      />
      <ErrorBanner error={saving.error} />
    </SettingsCard>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  logoRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  logoFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 176,
    height: 88,
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  filledLogoFrame: { borderStyle: 'solid', backgroundColor: printColors.paper },
  logo: { width: '100%', height: '100%' },
  address: { minHeight: 108 },
}));

export default LetterheadSettings;

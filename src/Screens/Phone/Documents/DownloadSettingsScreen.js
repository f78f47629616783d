import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../Components/Card';
import Icon from '../../../Components/Icon';
import ListGroup from '../../../Components/Phone/ListGroup';
import ListRow from '../../../Components/Phone/ListRow';
import Screen from '../../../Components/Phone/Screen';
import Switch from '../../../Components/Switch';
import Text from '../../../Components/Text';
import {
  changeDownloadSettings,
  removeAllDownloads,
} from '../../../Controllers/documents/downloadSettings';
import { STORAGE_CAP_OPTIONS } from '../../../Core/documents/downloadPlan';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';
import useFormatters from '../../../Hooks/useFormatters';
import useToast from '../../../Hooks/useToast';
import { selectDownloadSettings } from '../../../Redux/documentSelectors';
import { makeStyles } from '../../../Themes';
import StorageCard from './View/StorageCard';

const DownloadSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const format = useFormatters();
  const { showErrorToast } = useToast();
  const styles = useStyles();
  const settings = useSelector(selectDownloadSettings);

  const changeSettings = changes =>
    dispatch(changeDownloadSettings(changes)).catch(showErrorToast);

  const removal = useAction(
    async () => {
      const isConfirmed = await confirm({
        title: t('settings.removeTitle'),
        message: t('settings.removeMessage'),
        confirmTitle: t('common:remove'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(removeAllDownloads());
      }
    },
    { isErrorToasted: true },
  );

  const renderCapOption = storageCapBytes => {
    const isSelected = storageCapBytes === settings.storageCapBytes;
    return (
      <ListRow
        key={storageCapBytes}
        title={
          storageCapBytes === 0
            ? t('settings.capOff')
            : format.formatSize(storageCapBytes)
        }
        isSelected={isSelected}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'borderStrong'}
          />
        }
        onPress={() => changeSettings({ storageCapBytes })}
      />
    );
  };

  return (
    <Screen isScrollable title={t('settings.title')} onBack={navigation.goBack}>
      <StorageCard storageCapBytes={settings.storageCapBytes} />
      <Card>
        <Switch
          label={t('settings.mobileData')}
          description={t('settings.mobileDataHint')}
          isOn={settings.isMobileDataAllowed}
          onChange={isMobileDataAllowed =>
            changeSettings({ isMobileDataAllowed })
          }
        />
      </Card>
      <ListGroup title={t('settings.cap')}>
        {STORAGE_CAP_OPTIONS.map(renderCapOption)}
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('settings.capHint')}
      </Text>
      <ListGroup>
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.remove')}
          onPress={removal.run}
        />
      </ListGroup>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  hint: { marginHorizontal: spacing.xs },
}));

export default DownloadSettingsScreen;

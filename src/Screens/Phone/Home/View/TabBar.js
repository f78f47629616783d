import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CountBadge from '../../../../Components/CountBadge';
import Icon from '../../../../Components/Icon';
import { contentColumn } from '../../../../Components/Phone/contentColumn';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { selectOutboxItems } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const ICONS_BY_ROUTE = {
  Forms: { active: 'clipboard-text', inactive: 'clipboard-text-outline' },
  Documents: { active: 'folder', inactive: 'folder-outline' },
  Contacts: { active: 'account-box', inactive: 'account-box-outline' },
  Outbox: { active: 'send', inactive: 'send-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

const selectOpenItemCount = state =>
  selectOutboxItems(state).filter(item => item.state !== 'sent').length;

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation('phoneSettings');
  const styles = useStyles();
  const openItemCount = useSelector(selectOpenItemCount);

  const pressTab = route => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  const renderTab = (route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'primary' : 'textSecondary';
    const icons = ICONS_BY_ROUTE[route.name];
    const title = t(`tabs.${route.name}`);
    const count = route.name === 'Outbox' ? openItemCount : 0;
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={count > 0 ? t('tabWithCount', { title, count }) : title}
        style={styles.tab}
        onPress={() => pressTab(route)}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Icon
            name={isSelected ? icons.active : icons.inactive}
            color={color}
          />
          {count > 0 && (
            <CountBadge count={count} variant="danger" style={styles.badge} />
          )}
        </View>
        <Text
          variant={isSelected ? 'captionSmallStrong' : 'captionSmall'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Text>
      </Touchable>
    );
  };

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.tabBarHeight,
    paddingVertical: spacing.xs + 2,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: -spacing.xs, left: 34 },
}));

export default TabBar;

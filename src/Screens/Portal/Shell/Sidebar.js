import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../../Components/Avatar';
import Divider from '../../../Components/Divider';
import Icon from '../../../Components/Icon';
import IconButton from '../../../Components/IconButton';
import Logo from '../../../Components/Logo';
import Text from '../../../Components/Text';
import { selectTenant, selectUser } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import { selectVisibleSections } from './sections';
import SidebarLink from './SidebarLink';
import TrialPill from './TrialPill';
import useSignOut from './useSignOut';

const MIN_WINDOW_WIDTH_FOR_TITLES = 900;
const MIN_WINDOW_WIDTH_FOR_TITLES_BESIDE_WIDE_SCREEN = 1280;
const COLLAPSED_WIDTH = 71;

/** The portal's navigation. In a narrow or zoomed window it shows icons only. */
const Sidebar = ({ activeSectionName, isScreenWide }) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const signOut = useSignOut();
  const user = useSelector(selectUser);
  const tenant = useSelector(selectTenant);
  const sections = useSelector(selectVisibleSections);
  const isCollapsed =
    useWindowDimensions().width <
    (isScreenWide
      ? MIN_WINDOW_WIDTH_FOR_TITLES_BESIDE_WIDE_SCREEN
      : MIN_WINDOW_WIDTH_FOR_TITLES);

  return (
    <View
      role="navigation"
      aria-label={t('mainNavigation')}
      style={[styles.sidebar, isCollapsed && styles.collapsed]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo />
          {!isCollapsed && <Text variant="title">Sealsheet</Text>}
        </View>
        {!isCollapsed && (
          <View style={styles.tenant}>
            <Icon name="domain" size={20} />
            <Text variant="label" numberOfLines={1} style={styles.filling}>
              {tenant.name}
            </Text>
            <Icon
              name="shield-check"
              size={18}
              color="success"
              label={t('endToEndEncrypted')}
            />
          </View>
        )}
        <View style={styles.links}>
          {sections.map(section => (
            <SidebarLink
              key={section.name}
              section={section}
              isActive={section.name === activeSectionName}
              isCollapsed={isCollapsed}
            />
          ))}
        </View>
        {!isCollapsed && <TrialPill />}
        <Divider />
        <View style={styles.user}>
          {!isCollapsed && (
            <>
              <Avatar name={user.displayName} />
              <View style={styles.filling}>
                <Text variant="label" numberOfLines={1}>
                  {user.displayName}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t(`role.${user.role}`)}
                </Text>
              </View>
            </>
          )}
          <IconButton
            icon="logout"
            label={t('account:signOut')}
            onPress={signOut}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  sidebar: {
    width: sizes.sidebarWidth,
    borderRightWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  collapsed: { width: COLLAPSED_WIDTH },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.sm,
  },
  tenant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 44,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  links: { flexGrow: 1, gap: spacing.xs },
  user: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  filling: { flex: 1 },
}));

export default Sidebar;

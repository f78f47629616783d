import { useLinkProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CountBadge from '../../../Components/CountBadge';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';
import { makeStyles } from '../../../Themes';
import useReviewCount from '../Submissions/useReviewCount';

const ReviewCountBadge = ({ isActive }) => {
  const reviewCount = useReviewCount();
  return (
    reviewCount > 0 && (
      <CountBadge count={reviewCount} variant={isActive ? 'inverse' : 'tint'} />
    )
  );
};

/** One entry of the sidebar; a real link, so that it can be opened in a new tab. */
const SidebarLink = ({ section, isActive, isCollapsed }) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const linkProps = useLinkProps({ screen: section.name });
  const title = t(`sections.${section.name}`);

  return (
    <Touchable
      {...linkProps}
      aria-label={isCollapsed ? title : undefined}
      aria-current={isActive ? 'page' : undefined}
      hoverStyle={isActive ? styles.active : styles.hovered}
      style={[styles.link, isActive && styles.active]}
    >
      <Icon
        name={isActive ? section.activeIcon : section.icon}
        size={22}
        color={isActive ? 'onPrimary' : 'textSecondary'}
      />
      {!isCollapsed && (
        <Text
          variant="bodyStrong"
          color={isActive ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={[styles.title, !isActive && styles.inactiveTitle]}
        >
          {title}
        </Text>
      )}
      {!isCollapsed && section.name === 'Submissions' && (
        <ReviewCountBadge isActive={isActive} />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.minTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  hovered: { backgroundColor: colors.inputFill },
  active: { backgroundColor: colors.primary },
  title: { flex: 1 },
  inactiveTitle: { fontWeight: '500' },
}));

export default SidebarLink;

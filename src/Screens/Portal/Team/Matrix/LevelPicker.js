import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../../Components/Icon';
import Menu from '../../../../Components/Portal/Menu';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { LEVELS_BY_TARGET_TYPE } from '../../../../Core/team/permissionMatrix';
import { makeStyles } from '../../../../Themes';

const LEVEL_APPEARANCES = {
  none: { icon: 'minus', color: 'textSecondary' },
  use: { icon: 'pencil-outline', color: 'success' },
  read: { icon: 'eye-outline', color: 'primary' },
  manage: { icon: 'cog-outline', color: 'onPrimary' },
};
const INHERITED_APPEARANCE = {
  icon: 'subdirectory-arrow-right',
  color: 'primary',
};

/** One cell of the matrix: a group's level on a target, as a pill that opens the choices. */
const LevelPicker = ({
  id,
  group,
  target,
  level,
  ownLevel,
  inheritedLevel,
  isTabStop,
  isDisabled,
  onChange,
}) => {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const { targetType, targetId } = target;
  const shownLevel = level ?? 'none';
  const isInherited = level !== ownLevel;
  const { icon, color } = isInherited
    ? INHERITED_APPEARANCE
    : LEVEL_APPEARANCES[shownLevel];
  const levelTitle = t(`rights.levels.${shownLevel}`);
  const label = t('rights.cellLabel', {
    group: group.name,
    section: t(`rights.${targetType}.title`),
    target: target.name ?? t('common:unreadable'),
    level: isInherited
      ? t('rights.inheritedLevel', { level: levelTitle })
      : levelTitle,
  });

  const describeChoice = choice => {
    if (choice) {
      return {
        title: t(`rights.levels.${choice}`),
        description: t(`rights.${targetType}.${choice}`),
        icon: LEVEL_APPEARANCES[choice].icon,
      };
    }
    return inheritedLevel
      ? {
          title: t('rights.inherit'),
          description: t(`rights.levels.${inheritedLevel}`),
          icon: INHERITED_APPEARANCE.icon,
        }
      : {
          title: t('rights.levels.none'),
          description: t('rights.hidden'),
          icon: LEVEL_APPEARANCES.none.icon,
        };
  };

  const items = [null, ...LEVELS_BY_TARGET_TYPE[targetType]].map(choice => ({
    ...describeChoice(choice),
    isSelected: choice === ownLevel,
    // A subfolder cannot have less than the folder above it.
    isDisabled:
      isDisabled || (choice === 'read' && inheritedLevel === 'manage'),
    onPress: () =>
      choice !== ownLevel &&
      onChange({ groupId: group.id, targetType, targetId, level: choice }),
  }));

  return (
    <Menu
      label={label}
      items={items}
      renderTrigger={({ ref, onPress, isOpen }) => (
        <Touchable
          ref={ref}
          id={id}
          aria-label={label}
          aria-haspopup="menu"
          aria-expanded={isOpen}
          tabIndex={isTabStop ? 0 : -1}
          onPress={onPress}
          hoverStyle={styles.highlighted}
          style={[
            styles.pill,
            styles[isInherited ? 'inherited' : shownLevel],
            isOpen && styles.highlighted,
          ]}
        >
          <Icon name={icon} size={16} color={color} />
          <Text
            variant={level ? 'captionStrong' : 'caption'}
            color={color}
            numberOfLines={1}
            style={styles.title}
          >
            {levelTitle}
          </Text>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={color}
          />
        </Touchable>
      )}
    />
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    width: 136,
    height: 30,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.borderWidth,
    borderColor: 'transparent',
    outlineOffset: 2,
  },
  none: { borderColor: colors.border },
  use: { backgroundColor: colors.successTint },
  read: { backgroundColor: colors.primaryTint },
  manage: { backgroundColor: colors.primary },
  inherited: { borderColor: colors.primaryMuted, borderStyle: 'dashed' },
  highlighted: { borderColor: colors.primary },
  title: { flex: 1 },
}));

export default memo(LevelPicker);

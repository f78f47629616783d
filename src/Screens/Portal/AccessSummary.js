import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Text from '../../Components/Text';
import Touchable from '../../Components/Touchable';
import { loadGroupsWithAccess } from '../../Controllers/team/permissions';
import useLoader from '../../Hooks/useLoader';
import { makeStyles } from '../../Themes';

const MAX_SHOWN_GROUP_COUNT = 8;

/** Shows an admin the user groups with a permission on one of `targetIds`. */
const AccessSummary = ({ name, targetType, targetIds }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useStyles();
  const joinedIds = targetIds.join();
  const { data: groups } = useLoader(
    useCallback(
      () => dispatch(loadGroupsWithAccess(targetType, joinedIds.split(','))),
      [dispatch, targetType, joinedIds],
    ),
  );
  const hiddenCount = (groups?.length ?? 0) - MAX_SHOWN_GROUP_COUNT;

  return (
    <View style={styles.box}>
      <Text variant="captionStrong" numberOfLines={2}>
        {t('access.title', { name })}
      </Text>
      <View style={styles.chips}>
        {groups?.slice(0, MAX_SHOWN_GROUP_COUNT).map(group => (
          <Text
            key={group.id}
            variant="captionSmallStrong"
            color="primary"
            numberOfLines={1}
            style={styles.chip}
          >
            {group.name}
          </Text>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('access.more', { count: hiddenCount })}
          </Text>
        )}
        {groups?.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('access.adminsOnly')}
          </Text>
        )}
      </View>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Team', { tab: 'rights' })}
        style={styles.link}
      >
        <Text variant="captionStrong" color="primary">
          {t('access.change')}
        </Text>
      </Touchable>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  box: {
    gap: spacing.sm,
    margin: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.inputFill,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
  },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  link: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: 24 },
}));

export default AccessSummary;

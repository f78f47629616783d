import { View } from 'react-native';
import { makeStyles } from '../Themes';
import Button from './Button';
import SheetIllustration from './SheetIllustration';
import Text from './Text';

/** Says why a list is empty and offers the next step as `action` (Button props). */
const EmptyState = ({
  icon = 'magnify',
  tone = 'primary',
  title,
  message,
  action,
  isCompact,
  headingLevel = 2,
  style,
}) => {
  const styles = useStyles();

  return (
    <View style={[styles.container, style]}>
      <SheetIllustration icon={icon} tone={tone} size={isCompact ? 104 : 176} />
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'bodyLargeStrong' : 'title'}
          align="center"
          headingLevel={headingLevel}
        >
          {title}
        </Text>
        {Boolean(message) && (
          <Text
            variant={isCompact ? 'bodySmall' : 'body'}
            color="textSecondary"
            align="center"
          >
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 400, gap: spacing.sm },
}));

export default EmptyState;

import { View } from 'react-native';
import IconCircle from '../../../Components/IconCircle';
import Text from '../../../Components/Text';
import useDocumentTitle from '../../../Hooks/useDocumentTitle';
import { makeStyles } from '../../../Themes';

/** The card on an AccountLayout. With `icon` it reports a result; without, it is a form. */
const AccountCard = ({ icon, tone, title, message, children }) => {
  const styles = useStyles();
  useDocumentTitle(title);

  return (
    <View role={icon ? undefined : 'form'} style={styles.card}>
      {icon && <IconCircle icon={icon} tone={tone} size={56} />}
      <View style={styles.heading}>
        <Text variant="headline" headingLevel={1}>
          {title}
        </Text>
        {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  card: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.signInCard,
    backgroundColor: colors.card,
  },
  heading: { gap: spacing.xs },
}));

export default AccountCard;

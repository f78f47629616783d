import { View } from 'react-native';
import { makeStyles } from '../Themes';
import Touchable from './Touchable';

/** A hairline card; with `onPress` the whole card is a button. */
const Card = ({ isPadded = true, onPress, label, style, ...viewProps }) => {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    style,
  ];

  if (onPress) {
    return (
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={cardStyle}
        hoverStyle={styles.hovered}
        {...viewProps}
      />
    );
  }
  return <View style={cardStyle} {...viewProps} />;
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  hovered: { borderColor: colors.primary },
}));

export default Card;

import { View } from 'react-native';
import { makeStyles } from '../Themes';
import FieldError from './FieldError';
import Text from './Text';

/** A label above a control, and its hint or error below, with `descriptionId` as its id. */
const Field = ({
  label,
  isRequired,
  hint,
  error,
  descriptionId,
  children,
  style,
}) => {
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label">
          {label}
          {isRequired && (
            <Text variant="label" color="danger" aria-hidden>
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      <FieldError id={descriptionId} message={error} />
      {Boolean(hint) && !error && (
        <Text id={descriptionId} variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(() => ({ field: { gap: 6 } }));

export default Field;

import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Card from '../Card';
import Divider from '../Divider';
import Text from '../Text';

/** A card of rows with dividers between them, under an optional caption. */
const ListGroup = ({ title, children }) => {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <Text
          variant="captionStrong"
          color="textSecondary"
          headingLevel={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card isPadded={false} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
  card: { overflow: 'hidden' },
}));

export default ListGroup;

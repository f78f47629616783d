import { View } from 'react-native';
import FileIcon from '../../../../Components/FileIcon';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { makeStyles } from '../../../../Themes';

const FileNameCell = ({ name, detail, isDetailAnError, onPress }) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      {...(onPress && { role: 'link', onPress, hoverStyle: styles.hovered })}
      style={styles.cell}
    >
      <FileIcon name={name} size={36} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text
            variant="captionSmall"
            color="textSecondary"
            numberOfLines={isDetailAnError ? undefined : 2}
          >
            {detail}
          </Text>
        )}
      </View>
    </Container>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 5,
  },
  hovered: { opacity: 0.75 },
  texts: { flex: 1 },
}));

export default FileNameCell;

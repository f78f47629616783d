import { View } from 'react-native';
import FileIcon from '../../../../Components/FileIcon';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

const FileNameCell = ({ name, detail }) => {
  const styles = useStyles();

  return (
    <View style={styles.cell}>
      <FileIcon name={name} size={36} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text variant="captionSmall" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 5,
  },
  texts: { flex: 1 },
}));

export default FileNameCell;

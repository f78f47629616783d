import { makeStyles } from '../../../Themes';
import Overlay from '../../Phone/Overlay';
import Screen from '../../Phone/Screen';
import AttachmentImage from './AttachmentImage';

const PhotoViewer = ({ title, photo, onClose }) => {
  const styles = useStyles();

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Screen title={title} onBack={onClose} isFullWidth>
        <AttachmentImage
          attachment={photo}
          label={title}
          resizeMode="contain"
          style={styles.photo}
        />
      </Screen>
    </Overlay>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  photo: { flex: 1, backgroundColor: colors.inverseSurface },
}));

export default PhotoViewer;

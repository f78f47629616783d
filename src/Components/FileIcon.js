import { getFileCategory } from '../Core/documents/fileNames';
import IconCircle from './IconCircle';

const APPEARANCES = {
  pdf: { icon: 'file-pdf-box', tone: 'danger' },
  image: { icon: 'file-image-outline', tone: 'primary' },
  spreadsheet: { icon: 'file-table-outline', tone: 'success' },
  presentation: { icon: 'file-chart-outline', tone: 'warning' },
  text: { icon: 'file-document-outline', tone: 'neutral' },
  video: { icon: 'file-video-outline', tone: 'primary' },
  archive: { icon: 'folder-zip-outline', tone: 'warning' },
  other: { icon: 'file-outline', tone: 'neutral' },
};

/** The icon of a file's type, by the extension of `name`. */
const FileIcon = ({ name, size }) => (
  <IconCircle
    isSquare
    size={size}
    {...APPEARANCES[getFileCategory(name ?? '')]}
  />
);

export default FileIcon;

import Banner from '../../../../Components/Banner';

const MAX_LINE_COUNT = 50;

/** A warning that names the records or files it concerns, one a line. */
const IdListBanner = ({ title, lines }) => {
  if (!lines?.length) {
    return null;
  }
  const shownLines = lines.slice(0, MAX_LINE_COUNT);
  const ellipsis = lines.length > MAX_LINE_COUNT ? '\n…' : '';

  return (
    <Banner
      tone="warning"
      title={title}
      message={shownLines.join('\n') + ellipsis}
    />
  );
};

export default IdListBanner;

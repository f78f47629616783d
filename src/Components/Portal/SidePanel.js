import { ScrollView, useWindowDimensions } from 'react-native';
import { makeStyles } from '../../Themes';
import Card from '../Card';
import Text from '../Text';

const WIDE_WINDOW_WIDTH = 1280;

/** Reports whether a page with a SidePanel has to economise on width. */
export const useIsNarrowWindow = () =>
  useWindowDimensions().width < WIDE_WINDOW_WIDTH;

/** The card at the left of a page that lists its folders or groups as SidePanelRows. */
const SidePanel = ({ title, footer, children }) => {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  return (
    <Card
      isPadded={false}
      role="navigation"
      aria-label={title}
      style={[styles.panel, isNarrow && styles.narrowPanel]}
    >
      <Text variant="header" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      <ScrollView contentContainerStyle={styles.rows}>{children}</ScrollView>
      {footer}
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  panel: { width: 264 },
  narrowPanel: { width: 216 },
  title: { padding: spacing.lg, paddingBottom: spacing.sm },
  rows: { padding: spacing.sm, paddingTop: spacing.xs },
}));

export default SidePanel;

import { Text as NativeText } from 'react-native';
import { makeStyles, useTheme } from '../Themes';

/** Text in one of the theme's typography variants and colours. */
const Text = ({
  variant = 'body',
  color = 'text',
  align,
  isMono,
  headingLevel,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const headingProps = headingLevel && {
    role: 'heading',
    'aria-level': headingLevel,
  };

  return (
    <NativeText
      style={[
        styles[variant],
        isMono && styles.mono,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...headingProps}
      {...textProps}
    />
  );
};

const useStyles = makeStyles(({ typography, fonts }) => ({
  ...typography,
  mono: { fontFamily: fonts.mono },
}));

export default Text;

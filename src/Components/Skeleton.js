import { View } from 'react-native';
import { useTheme } from '../Themes';

/** A grey shape that stands for content that is loading. */
const Skeleton = ({ width, height = 12, radius = height / 2, style }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.skeleton,
        },
        style,
      ]}
    />
  );
};

export default Skeleton;

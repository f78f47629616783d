import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { LeaveGuardContext } from '../../../Context/LeaveGuardContext';
import useGuardedDescriptor from './useGuardedDescriptor';

const PageNavigator = ({ frame: Frame, ...builderOptions }) => {
  const { state, descriptors, navigation, NavigationContent } =
    useNavigationBuilder(StackRouter, builderOptions);
  const { descriptor, setIsBlocked } = useGuardedDescriptor({
    state,
    descriptors,
    navigation,
  });

  return (
    <NavigationContent>
      <LeaveGuardContext value={setIsBlocked}>
        <Frame route={descriptor.route} navigation={descriptor.navigation}>
          {descriptor.render()}
        </Frame>
      </LeaveGuardContext>
    </NavigationContent>
  );
};

/**
 * A navigator that behaves like web pages: it keeps a stack for the browser's
 * history but mounts only the top screen, inside the `frame` component.
 */
const createPageNavigator = createNavigatorFactory(PageNavigator);

export default createPageNavigator;

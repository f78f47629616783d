import { useEffect } from 'react';

/** Replaces the current route with `routeName`. */
const Redirect = ({ navigation, routeName }) => {
  useEffect(() => {
    navigation.replace(routeName);
  }, [navigation, routeName]);

  return null;
};

export default Redirect;

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Sets the current route's title, which the browser shows in its tab. */
const useDocumentTitle = title => {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    navigation?.setOptions({ title });
  }, [navigation, title]);
};

export default useDocumentTitle;

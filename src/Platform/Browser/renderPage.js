import '@fontsource-variable/inter/wght.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { AppRegistry } from 'react-native';
import './page.css';

/** Registers the fonts and renders `element` into the page's root element. */
export const renderPage = element => {
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, {
      display: 'block',
    }),
  );
  AppRegistry.registerComponent('Sealsheet', () => () => element);
  AppRegistry.runApplication('Sealsheet', {
    rootTag: document.getElementById('root'),
  });
};

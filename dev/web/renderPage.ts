import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {fonts} from '../../src/shared/theme';
import {matchPhoneDrags} from './matchPhoneDrags';

const iconFontDirectory =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

async function loadFont(directory: string, family: string): Promise<void> {
  const source = `url(/assets/${directory}/${family}.ttf)`;
  document.fonts.add(await new FontFace(family, source).load());
}

/** Renders `element` after the fonts load, so that text is measured once. */
export async function renderPage(element: ReactElement): Promise<void> {
  matchPhoneDrags();
  await Promise.all([
    ...Object.values(fonts).map(family => loadFont('assets/fonts', family)),
    loadFont(iconFontDirectory, 'MaterialDesignIcons'),
  ]);
  AppRegistry.registerComponent(appName, () => () => element);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}

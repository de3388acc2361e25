import { MD3LightTheme } from 'react-native-paper';

import { FONT_ASSETS } from './fonts';
import { paperThemes } from './themes';

describe.each(Object.entries(paperThemes))('%s theme', (_name, theme) => {
  it('defines every Paper colour role', () => {
    expect(Object.keys(theme.colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3LightTheme.colors)),
    );
  });

  it('uses exactly the font families that the app loads', () => {
    const families = Object.values(theme.fonts).map(font => font.fontFamily);

    expect(new Set(families)).toEqual(new Set(Object.keys(FONT_ASSETS)));
  });
});

import everyGlyph from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import glyphs from './iconGlyphs.json';

test("each icon has the code that it has in the library's font", () => {
  expect(everyGlyph).toMatchObject(glyphs);
});

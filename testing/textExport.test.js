import LANGUAGES from '@/locales/languages.json';
import { loadCatalogue } from '@/redux/device/loadCatalogue';
import { isTextExport, textStart, toTextBlocks } from '@/redux/model/formats/textFormat';
import { speak, speakEnglish } from '@/redux/model/values/language';
import { aShot } from './records';

afterEach(speakEnglish);

const SHOT = { ...aShot({ grindSetting: '@', notes: '@\n@' }), beanName: '@', machineName: '@', grinderName: '@' };

async function exportIn(language) {
  speak(language, await loadCatalogue(language));
  const start = textStart({ createdAt: SHOT.createdAt, count: 1, filterLabels: ['@'] });
  return start + toTextBlocks([SHOT], { tempUnit: 'C', decimals: 1 });
}

test.each(Object.keys(LANGUAGES))(
  'in %s, the values stand in one column, and Import knows the file',
  async (language) => {
    const text = await exportIn(language);
    const inColumns = text.replace(
      /[\p{Script_Extensions=Han}\p{Script_Extensions=Hiragana}\p{Script_Extensions=Katakana}]/gu,
      '__',
    );
    const columns = inColumns
      .split('\n')
      .filter((line) => line.includes('@'))
      .map((line) => line.indexOf('@'));
    expect(columns).toEqual(Array(7).fill(columns[0]));
    expect(text.startsWith('Espresso shot log\n')).toBe(language === 'en');
    expect([text, text.replaceAll('\n', '\r\n')].map(isTextExport)).toEqual([true, true]);
  },
);

test('a table with indented rows is no text export', () => {
  expect(isTextExport('Bean,Date\n  Gayo, 2026-11-14 07:10\n  Gayo, 2026-11-14 07:20\n')).toBe(false);
});

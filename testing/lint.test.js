// The rules that hold the architecture and the messages, each against a planted fault.
import { spawnSync } from 'node:child_process';

// The search for cycles needs a file that exists.
const SCRIPT = `
  const eslint = new (require('eslint').ESLint)({ overrideConfig: { rules: { 'import/no-cycle': 'off' } } });
  const lint = async ([filePath, code]) => (await eslint.lintText(code, { filePath }))[0].messages.map(({ ruleId }) => ruleId);
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then((rules) => console.log(JSON.stringify(rules)));`;

const PATHS = 'import/no-restricted-paths';
const TEXT = 'lingui/no-unlocalized-strings';

const PLANTED = [
  ['src/redux/transfer/log/a.js', "export * from '@/redux/transfer/import/storePlan';", PATHS],
  ['src/redux/model/values/a.js', "export * from '@/redux/model/records/fields';", PATHS],
  ['src/redux/api.js', "export * from '@/redux/app/newId';", PATHS],
  ['src/redux/app/a.js', "export * from '@/redux/store';", PATHS],
  ['src/components/ui/a.js', "export * from '@/hooks/routes';", PATHS],
  ['src/components/ui/a.js', "export { router } from 'expo-router';", 'no-restricted-imports'],
  ['src/screens/Log/a.js', "export * from '../../hooks/routes';", 'no-restricted-imports'],
  ['src/screens/Log/a.js', "export const a = () => 'Saved';", TEXT],
  ['src/redux/shots/a.js', 'export const a = (n) => `${n} shots left`;', TEXT],
  ['src/screens/Log/a.js', 'export const A = ({ B }) => <B label="same" />;', 'no-restricted-syntax'],
  [
    'src/screens/Log/a.js',
    "import { t } from '@lingui/core/macro'; export const a = t`Too early`;",
    'lingui/t-call-in-function',
  ],
];

test('lint refuses an import against the order of folders, navigation in a component, and bare text', () => {
  const { stdout, stderr } = spawnSync(process.execPath, ['-e', SCRIPT, JSON.stringify(PLANTED)], { encoding: 'utf8' });
  expect(stderr).toBe('');
  expect(JSON.parse(stdout)).toEqual(PLANTED.map(([, , rule]) => expect.arrayContaining([rule])));
});

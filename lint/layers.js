// Who may import whom. A folder imports only from those before it, so no circle can form between folders.
const { readdirSync } = require('node:fs');
const { dirname, join, relative, sep } = require('node:path');

const SOURCE = join(__dirname, '..', 'src');

const within = (folder, names) => names.map((name) => (name ? `${folder}/${name}` : folder));

/** A name that ends in .js is one file. Any other name stands for the files directly in that folder. */
const ORDER = [
  ...within('redux/model', ['values', 'records', 'problems', 'display', 'formats', 'scales']),
  ...within('redux/model/readers', ['files', 'foreign', 'plan', 'beanconqueror']),
  ...within('redux/model/readers/spreadsheet', ['notation', 'cells', 'tables', 'columns', 'values', 'records', '']),
  ...within('redux/model/readers', ['shotFiles', '']),
  ...within('redux', [
    'device',
    'database',
    'api.js',
    'app',
    'photos',
    'library',
    'history',
    'changes',
    'shots',
    'shots/editor',
    'scale',
    'feedback',
  ]),
  ...within('redux/transfer', ['job', 'log', 'snapshots', 'photos', 'quarantine', 'export', 'import', 'recovery', '']),
  ...within('redux', ['store.js', 'start']),
  ...within('components', ['theme', 'ui', 'photos', 'fields', 'shots', 'shots/plot', 'shots/curves', 'shots/charts']),
  'hooks',
];

/** On a tablet, History shows Shot detail beside its list. */
const SHOWN_IN_A_PANE = { History: ['./ShotDetail/useShotDetail.js'] };

const unlisted = readdirSync(SOURCE, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .map((entry) => relative(SOURCE, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
  .find((file) => !/^(screens|navigations)\//.test(file) && !ORDER.includes(file) && !ORDER.includes(dirname(file)));
if (unlisted) throw new Error(`Give the folder of src/${unlisted} its place in lint/layers.js.`);

const filesOf = (name) => `./src/${name}${name.endsWith('.js') ? '' : '/*'}`;

const inOrder = ORDER.slice(0, -1).map((name, index) => ({
  target: filesOf(name),
  from: ORDER.slice(index + 1).map((later) => filesOf(later).replace(/\.js$/, '.@(js)')),
  message: `${name} comes before that folder in lint/layers.js: pass in what it needs, or move the code down.`,
}));

const zones = [
  ...inOrder,
  { target: './src/navigations', from: ['./src/redux', './src/hooks'], message: 'A route only names its screen.' },
  {
    target: ['./src/screens', './src/hooks', './src/components', './src/redux'],
    from: './src/navigations',
    message: 'Go to a route by its path.',
  },
  ...readdirSync(join(SOURCE, 'screens')).map((screen) => ({
    target: `./src/screens/${screen}`,
    from: './src/screens',
    except: [`./${screen}`, ...(SHOWN_IN_A_PANE[screen] ?? [])],
    message: 'Move what two screens share to components/ or hooks/.',
  })),
  {
    target: ['./src/screens/**', './src/hooks/**'],
    from: ['./src/redux/database/**', './src/redux/device/**', './src/redux/**/*Sql.js', './src/redux/transfer/jobs.*'],
    message: "Use a feature's endpoints or thunks, or useDataJob.",
  },
  {
    target: ['./src/hooks', './src/components', './src/redux'],
    from: './src/screens',
    message: 'Screens use these, not the other way round.',
  },
  {
    target: './src/components',
    from: './src/redux',
    except: ['./model'],
    message: 'Components are driven by props: pass the data in.',
  },
];

module.exports = { zones };

import { historyApi } from '@/redux/history/historyApi';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { aCurve } from '@/testing/curves';
import { freshApps } from '@/testing/freshApps';
import { aBean, aShot } from '@/testing/records';
import { shotsApi } from './shotsApi';

const { openApp } = freshApps();

test('no list reads a curve', async () => {
  const app = await openApp({ beans: [aBean()], shots: [aShot()], curves: [aCurve(aShot())] });
  const statements = [];
  app.onCall = (name, [statement]) => name === 'sql.run' && statements.push(statement);
  for (const query of [
    shotsApi.endpoints.log.initiate('bean'),
    shotsApi.endpoints.beanPage.initiate('bean'),
    historyApi.endpoints.history.initiate(NO_FILTER),
    historyApi.endpoints.summary.initiate(NO_FILTER),
  ])
    await app.dispatch(query).unwrap();
  expect(statements).toContainEqual(expect.stringContaining('FROM shots'));
  expect(statements).not.toContainEqual(expect.stringContaining('curves'));
});

import { wait } from '@/redux/model/values/wait';
import Environment from './zonedEnvironment';

test("a test file's timers run until it ends, and none runs afterwards", async () => {
  const environment = new Environment({ projectConfig: { testEnvironmentOptions: {} } }, {});
  await environment.setup();
  const { setTimeout, setInterval } = environment.global;
  expect(await new Promise((resolve) => setTimeout(resolve, 1, 'ran'))).toBe('ran');

  const late = jest.fn();
  setTimeout(late, 1);
  setInterval(late, 1);
  await environment.teardown();
  setTimeout(late, 1);
  await wait(20);
  expect(late).not.toHaveBeenCalled();
});

import { DAY_MS } from '@/redux/model/values/time';

/** Call it at the top of a test file. It returns a function that moves the clock on, until the test ends. */
export function movableClock() {
  const realNow = Date.now;
  const RealDate = Date;
  let aheadMs = 0;
  beforeEach(() => {
    aheadMs = 0;
    globalThis.Date = class extends RealDate {
      constructor(...parts) {
        super(...(parts.length > 0 ? parts : [Date.now()]));
      }
      static now = () => realNow() + aheadMs;
    };
  });
  afterEach(() => void (globalThis.Date = RealDate));
  return (days) => void (aheadMs += days * DAY_MS);
}

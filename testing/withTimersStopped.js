/**
 * Extends a Jest environment so that the end of a test file stops its timers, as closing the app would.
 * The app's store is never shut down, and RTK Query starts a timer of 60 s for each cached result that falls out of use.
 * Such a timer would keep Jest's process open, and run the old app's code during later test files.
 */
const withTimersStopped = (Environment) =>
  class extends Environment {
    #timers = [];
    #hasEnded = false;

    async setup() {
      await super.setup();
      for (const name of ['setTimeout', 'setInterval']) {
        this.global[name] = new Proxy(this.global[name], {
          apply: (start, _, args) => {
            const timer = start(...args);
            // A promise that was still pending when the file ended can start one more.
            if (this.#hasEnded) clearTimeout(timer);
            else this.#timers.push(timer);
            return timer;
          },
        });
      }
    }

    async teardown() {
      this.#hasEnded = true;
      for (const timer of this.#timers.splice(0)) clearTimeout(timer);
      await super.teardown();
    }
  };

module.exports = { withTimersStopped };

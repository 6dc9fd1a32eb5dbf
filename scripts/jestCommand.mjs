/**
 * All of Jest, on every core. A worker's heap grows with each test file, and one of over a gigabyte can take longer to
 * exit than Jest waits, so a worker is replaced before that.
 */
export const JEST = ['jest', '--maxWorkers', '100%', '--workerIdleMemoryLimit', '600MB'];

const { testEnvironment } = require('jest-expo/jest-preset');

const { withTimersStopped } = require('../withTimersStopped');

module.exports = withTimersStopped(require(testEnvironment));

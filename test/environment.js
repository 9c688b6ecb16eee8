const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Starts a file's clock at noon today, so that no test depends on the hour or meets midnight. */
function startAtNoon(sandbox) {
  const shift = new Date().setUTCHours(12, 0, 0, 0) - Date.now();
  const now = () => Date.now() + shift;
  sandbox.Date.now = now;
  sandbox.Date = new Proxy(sandbox.Date, {
    construct: (date, given, kind) => Reflect.construct(date, given.length ? given : [now()], kind),
  });
}

// Tests get a copy of process.env, so only the environment can change the real time zone.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    startAtNoon(this.global);
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};

const CanvasKitInit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/ios/jest-preset');

/** Adds CanvasKit, on which Skia's Jest setup draws, and keeps Node's network globals for `appSetup.ts`. */
module.exports = class AppEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await CanvasKitInit({});
    this.global.nodeNetworkGlobals = { fetch, URL, URLSearchParams };
  }
};

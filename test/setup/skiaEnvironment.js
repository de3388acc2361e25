const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

// Compiled once per worker process instead of once per test file.
const canvasKitPromise = initializeCanvasKit();

/** Adds the global CanvasKit that the Jest mock of Skia draws with. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};

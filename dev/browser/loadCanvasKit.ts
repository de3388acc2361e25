/** Defined by the script tag in public/index.html. */
declare function CanvasKitInit(): Promise<unknown>;

/**
 * Skia reads the global `CanvasKit` when its module is evaluated. Its own
 * `LoadSkiaWeb` imports `fs`, which breaks the iOS and Android bundles.
 */
export async function loadCanvasKit(): Promise<void> {
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}

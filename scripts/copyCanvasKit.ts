// In a browser, Skia draws with CanvasKit, which dev/public/index.html loads.
import { cpSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = path.resolve(__dirname, '../dev/public');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(outputDirectory, fileName),
  );
}

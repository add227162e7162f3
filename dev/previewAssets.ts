import { cpSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(__dirname);
const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const ONNX_RUNTIME_FILES = [
  'ort.wasm.min.mjs',
  'ort-wasm-simd-threaded.mjs',
  'ort-wasm-simd-threaded.wasm',
];

/** Fills dev/public with the app's public files and the browser's ONNX Runtime. */
export function copyPreviewAssets(): void {
  rmSync(PUBLIC_DIRECTORY, { recursive: true, force: true });
  const appPublicDirectory = path.join(ROOT_DIRECTORY, 'public');
  if (existsSync(appPublicDirectory))
    cpSync(appPublicDirectory, PUBLIC_DIRECTORY, { recursive: true });
  for (const name of ONNX_RUNTIME_FILES) {
    cpSync(
      path.join(ROOT_DIRECTORY, 'node_modules/onnxruntime-web/dist', name),
      path.join(PUBLIC_DIRECTORY, 'ort', name),
    );
  }
}

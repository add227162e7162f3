import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { ModelSession } from '@/device';

/** Runs one graph of the lifestyle model on onnxruntime-web. Call `stop` when the suite ends. */
export function startOnnxSession(fileName: string): ModelSession & { stop(): Promise<unknown> } {
  const modelPath = path.join(__dirname, '../server/dormer/fit/model', fileName);
  const worker = new Worker(path.join(__dirname, 'onnxWorker.js'), { workerData: { modelPath } });
  return {
    async run(inputs, outputNames) {
      worker.postMessage({ inputs, outputNames });
      const [outputs] = await once(worker, 'message');
      return outputs;
    },
    stop: () => worker.terminate(),
  };
}

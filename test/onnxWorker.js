// onnxruntime-web loads WebAssembly with a dynamic import, which Jest's sandbox does not allow.
const { readFileSync } = require('node:fs');
const { parentPort, workerData } = require('node:worker_threads');

const { env, InferenceSession, Tensor } = require('onnxruntime-web');

env.wasm.numThreads = 1;
const sessionPromise = InferenceSession.create(readFileSync(workerData.modelPath));

parentPort.on('message', async ({ inputs, outputNames }) => {
  const session = await sessionPromise;
  const feeds = Object.entries(inputs).map(([name, { type, data, dims }]) => [
    name,
    new Tensor(type, data, dims),
  ]);
  const outputs = await session.run(Object.fromEntries(feeds), outputNames);
  const tensors = Object.entries(outputs).map(([name, { type, data, dims }]) => [
    name,
    { type, data, dims },
  ]);
  parentPort.postMessage(Object.fromEntries(tensors));
});

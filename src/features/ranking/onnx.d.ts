declare module '*.onnx' {
  const assetModule: number;
  export default assetModule;
}

/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

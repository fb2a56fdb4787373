// The bundler turns each of these files into a handle for expo-asset.

declare module '*.html' {
  const asset: number;
  export default asset;
}

declare module '*.mov' {
  const asset: number;
  export default asset;
}

declare module '*.mp4' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}

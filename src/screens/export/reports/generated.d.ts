// Made by scripts/prepare before each build.
declare module '*/report.fonts' {
  const fonts: import('@/export/pdf/pdfFont').Fonts;
  export default fonts;
}

declare module '*/report.page' {
  const code: import('@/export/html/htmlParts').PageCode;
  export default code;
}

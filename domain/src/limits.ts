/** Past one of these, a request is refused with a message that names it. */
export const limits = {
  jsonBytes: 5 * 1024 * 1024,
  orderLines: 2000,
  orderQty: 9999,
  passwordMin: 8,
  passwordMax: 200,
  batchRows: 1000,
  pageRows: 500,
  exportRows: 50_000,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  photosPerRecord: 10,
  name: 200,
  text: 5000,
} as const;

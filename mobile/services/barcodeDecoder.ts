/** A phone's decoder is built in. */
export function prepareBarcodeDecoder(): void {}

export function keepBarcodeDecoder(): void {}

import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => decoderUrl };

/** Points the browser's decoder at our own copy, which it would otherwise fetch from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides });
}

/** Fetches the decoder ahead of the first scan, which may come with no signal. */
export function keepBarcodeDecoder(): void {
  // The library stands in under this name only where the browser has no decoder of its own.
  if (Reflect.get(globalThis, 'BarcodeDetector') !== BarcodeDetector) return;
  prepareZXingModule({ overrides, fireImmediately: true }).catch(() => {
    // The library would remember the failure, and no later scan would try again.
    purgeZXingModule();
    prepareBarcodeDecoder();
  });
}

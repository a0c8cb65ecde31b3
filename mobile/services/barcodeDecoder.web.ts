import { prepareZXingModule } from 'barcode-detector';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => decoderUrl };

/** Points the browser's decoder at our own copy, which it would otherwise fetch from a CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides });
}

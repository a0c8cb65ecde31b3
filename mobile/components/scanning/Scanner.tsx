import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { prepareBarcodeDecoder } from '@/services/barcodeDecoder';

/** What goods and their cases carry. A QR code on the same pack is usually an advertisement. */
const settings: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'] };

/** Asks for the camera, and reports the first barcode that it sees. */
export function Scanner({ onScanned }: { onScanned: (barcode: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [camera, setCamera] = useState<'asking' | 'ready' | 'denied' | 'failed'>('asking');
  const hasScanned = useRef(false);

  useEffect(() => {
    prepareBarcodeDecoder();
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setCamera(granted ? 'ready' : 'denied'),
      () => setCamera('failed'),
    );
  }, []);

  function report({ data }: BarcodeScanningResult): void {
    if (hasScanned.current) return;
    hasScanned.current = true;
    // Some decoders read the 12 digits of a UPC-A as an EAN-13 with a zero in front.
    onScanned(data.replace(/^0(?=\d{12}$)/, ''));
  }

  if (camera === 'asking') return <Loading />;
  if (camera !== 'ready') {
    return (
      <Notice tone="warning" message={t(`scanning.${camera}`)}>
        {camera === 'denied' && Platform.OS !== 'web' && (
          <Button variant="outlined" label={t('photos.openSettings')} onPress={() => void Linking.openSettings()} />
        )}
      </Notice>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <CameraView
          facing="back"
          barcodeScannerSettings={settings}
          onBarcodeScanned={report}
          onMountError={() => setCamera('failed')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text variant="secondary" align="center">
        {t('scanning.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, borderRadius: radius.card, backgroundColor: colors.text, overflow: 'hidden' },
});

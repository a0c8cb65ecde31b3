import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { takeFocus } from '@/services/keyboard';

/** Draws nothing. When it appears, Tab goes on from here and the arrow keys scroll what holds it. */
export function FocusPoint(): ReactElement {
  const point = useRef<View>(null);
  useEffect(() => takeFocus(point.current), []);
  return <View ref={point} tabIndex={-1} style={styles.point} />;
}

const styles = StyleSheet.create({ point: { position: 'absolute', outlineWidth: 0, outlineStyle: 'solid' } });

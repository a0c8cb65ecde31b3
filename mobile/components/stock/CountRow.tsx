import { limits } from '@sro/domain/limits';
import type { Product } from '@sro/domain/products/schemas';
import { readCount } from '@sro/domain/stock/readCounts';
import type { Count } from '@sro/domain/stock/schemas';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type FocusEvent } from 'react-native';
import { useStore } from 'react-redux';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { inputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { colors, sizes, spacing, tint } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { countedIn, draftActions, selectDraft } from '@/store/reportDrafts';
import type { RootState } from '@/store/store';
import { formatDate, formatNumber } from '@/utils/format';
import { toast } from '@/utils/toast';

const isWeb = Platform.OS === 'web';

interface Props {
  product: Product;
  lastCount: Count | null | undefined;
  /** The field takes the focus when this turns true. */
  isWanted: boolean;
  nextId: string | undefined;
  onFocus: () => void;
  onNext: (nextId: string | undefined) => void;
}

export const CountRow = memo(function CountRow({
  product,
  lastCount,
  isWanted,
  nextId,
  onFocus,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const { id: productId, supplierId, name, sku, unit } = product;
  const subject = { supplierId, form: 'count' } as const;
  const text = useAppSelector((state) => selectDraft(state, subject).counts[productId] ?? '');
  const count = readCount(text);
  const label = t('stock.sheet.onHand', { name });
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (isWanted) input.current?.focus();
  }, [isWanted, productId]);

  function type(next: string): void {
    if (count === 'blank' && countedIn(selectDraft(store.getState(), subject)) >= limits.reportLines) {
      return toast.error(t('stock.sheet.full', { max: formatNumber(limits.reportLines) }));
    }
    store.dispatch(draftActions.countTyped({ subject, productId, text: next, at: Date.now() }));
  }

  function focus({ target }: FocusEvent): void {
    // The web build's `selectTextOnFocus` selects a moment later, by when it can swallow a quick first digit.
    if (isWeb) (target as unknown as HTMLInputElement).select();
    onFocus();
  }

  // From blank, minus says "none" and plus says "one".
  const step = (by: number): void => type(String(Math.max(0, (typeof count === 'number' ? count : 0) + by)));

  return (
    <Card style={[styles.card, typeof count === 'number' && styles.filled]}>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" color={colors.grey} numberOfLines={1}>{`${unit} · ${sku}`}</Text>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Text variant="secondary" color={colors.grey}>
            {lastCount ? t('stock.sheet.last', { qty: formatNumber(lastCount.qty) }) : t('stock.sheet.neverCounted')}
          </Text>
          {lastCount && (
            <Text variant="caption" color={colors.grey}>
              {formatDate(lastCount.countedAt)}
            </Text>
          )}
        </View>
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('common.decrease', { name })}
          disabled={count === 0}
          onPress={() => step(-1)}
        />
        <TextInput
          // The list reuses rows. A field that kept the focus would take digits for another product.
          key={productId}
          ref={input}
          aria-label={label}
          aria-invalid={count === 'invalid'}
          value={text}
          onChangeText={type}
          onFocus={focus}
          onSubmitEditing={() => onNext(nextId)}
          // React Native's newer `submitBehavior` means nothing to the web build.
          blurOnSubmit={!nextId}
          enterKeyHint={nextId ? 'next' : 'done'}
          inputMode="numeric"
          maxLength={12}
          maxFontSizeMultiplier={1.2}
          selectTextOnFocus={!isWeb}
          style={[inputStyles.quantity, styles.field, count === 'invalid' && styles.invalid]}
        />
        <IconButton
          icon="add"
          variant="tinted"
          label={t('common.increase', { name })}
          disabled={count === limits.countQty}
          onPress={() => step(1)}
        />
      </View>
      {count === 'invalid' && (
        <Text variant="secondary" color={colors.danger} role="alert">
          {t('stock.sheet.wholeNumber', { max: formatNumber(limits.countQty) })}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, borderWidth: 1, borderColor: colors.card },
  filled: { backgroundColor: tint(colors.indigo), borderColor: colors.indigo },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  field: { width: 84, height: sizes.control, borderColor: colors.outline, outlineColor: colors.indigo },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});

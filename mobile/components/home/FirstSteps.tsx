import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useLinksInfiniteQuery } from '@/services/api/links';
import { itemsOf } from '@/services/api/pagedList';
import { useProductsInfiniteQuery } from '@/services/api/products';

/** What a new supplier must do before an order can come. It goes away once both are done. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const { data: products } = useProductsInfiniteQuery({});
  const { data: links } = useLinksInfiniteQuery({ status: 'active' });
  if (!products || !links) return null;

  const steps = [
    {
      name: 'product',
      icon: 'cube-outline',
      route: '/product-editor',
      done: itemsOf(products).length > 0,
      allowed: true,
    },
    {
      name: 'outlet',
      icon: 'storefront-outline',
      route: '/outlets?add=1',
      done: itemsOf(links).length > 0,
      allowed: isAdmin,
    },
  ] as const;
  if (steps.every((step) => step.done)) return null;

  return (
    <Card rows title={t('home.steps.title')}>
      {steps.map(({ name, icon, route, done, allowed }) =>
        done ? (
          <Row
            key={name}
            icon="checkmark"
            color={colors.green}
            title={t(`home.steps.${name}`)}
            subtitle={t('common.done')}
          />
        ) : (
          <Row
            key={name}
            icon={icon}
            title={t(`home.steps.${name}`)}
            subtitle={t(allowed ? `home.steps.${name}Hint` : 'home.steps.needsAdmin')}
            onPress={allowed ? () => router.push(route) : undefined}
          />
        ),
      )}
    </Card>
  );
}

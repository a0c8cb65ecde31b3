import { Batch, BatchResult } from '@sro/domain/batches';
import { IdParams, pageOf } from '@sro/domain/fields';
import {
  ProductItem,
  CatalogueChanges,
  CatalogueChangesQuery,
  CatalogueQuery,
  NewProduct,
  Product,
  ProductPatch,
  ProductQuery,
  UsualItems,
  UsualItemsQuery,
} from '@sro/domain/products/schemas';
import { tally } from '../../platform/batchResults';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { products } from '../../schema/products';
import { listCatalogueChanges } from './catalogueChanges';
import { productWriter } from './productWriter';
import { listCatalogue, listProducts, readProduct } from './queries';
import { createProduct, updateProduct } from './service';
import { listUsualItems } from './usualItems';

const supplier = member({ area: 'products', side: 'supplier' });
const conflicts = { products_sku: 'sku-taken', products_external_id: 'external-id-taken' } as const;

export const productRoutes: Route[] = [
  creationRoute({
    url: '/products',
    summary: 'Add a product',
    access: supplier,
    body: NewProduct,
    response: Product,
    conflicts,
    handle: (ctx, { body }) => createProduct(ctx, body),
  }),
  route({
    method: 'POST',
    url: '/products/batch',
    summary: 'Add or update up to 1,000 products, matched by externalId, else by sku',
    access: supplier,
    body: Batch,
    batchItem: ProductItem,
    response: BatchResult,
    conflicts,
    handle: async (ctx, { body }) => tally(await productWriter(ctx, body.dryRun)(body.items)),
  }),
  route({
    method: 'GET',
    url: '/products',
    summary: 'List your own products by name, archived ones too unless filtered',
    access: supplier,
    query: ProductQuery,
    response: pageOf(Product),
    handle: (ctx, { query }) => listProducts(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/products/:id',
    summary: "Get your own or a linked supplier's product",
    access: member({ area: 'products' }),
    params: IdParams,
    response: Product,
    errors: ['link-inactive'],
    handle: (ctx, { params }) => readProduct(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/products/:id',
    summary: 'Edit, archive or restore a product',
    access: supplier,
    params: IdParams,
    body: ProductPatch,
    response: Product,
    versioned: products,
    conflicts,
    handle: (ctx, { params, body }) => updateProduct(ctx, params.id, body),
  }),
  route({
    method: 'GET',
    url: '/catalogue',
    summary: 'List what a linked supplier sells, by name',
    access: member({ area: 'products' }),
    query: CatalogueQuery,
    response: pageOf(Product),
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => listCatalogue(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/catalogue/changes',
    summary: "Download a linked supplier's products, and from then on only those that changed",
    access: member({ area: 'products' }),
    query: CatalogueChangesQuery,
    response: CatalogueChanges,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => listCatalogueChanges(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/usual-items',
    summary: 'List what you ordered most often from a supplier in the last 90 days',
    access: member({ side: 'outlet' }),
    query: UsualItemsQuery,
    response: UsualItems,
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => listUsualItems(ctx, query.supplierId),
  }),
];

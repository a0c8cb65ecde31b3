import { Category, CategoryPatch, CategoryQuery, NewCategory } from '@sro/domain/categories/schemas';
import { IdParams, pageOf } from '@sro/domain/fields';
import { member } from '../../platform/http/access';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { categories } from '../../schema/categories';
import { createCategory, deleteCategory, listCategories, readCategory, updateCategory } from './service';

const supplier = member({ area: 'products', side: 'supplier' });
const conflicts = { categories_name: 'category-taken' } as const;

export const categoryRoutes: Route[] = [
  creationRoute({
    url: '/categories',
    summary: 'Add a category',
    access: supplier,
    body: NewCategory,
    response: Category,
    conflicts,
    handle: (ctx, { body }) => createCategory(ctx, body),
  }),
  route({
    method: 'GET',
    url: '/categories',
    summary: "List your own or a linked supplier's categories, by sort and then name",
    access: member({ area: 'products' }),
    query: CategoryQuery,
    response: pageOf(Category),
    errors: ['not-found', 'link-inactive'],
    handle: (ctx, { query }) => listCategories(ctx, query),
  }),
  route({
    method: 'GET',
    url: '/categories/:id',
    summary: 'Get a category',
    access: member({ area: 'products' }),
    params: IdParams,
    response: Category,
    errors: ['link-inactive'],
    handle: (ctx, { params }) => readCategory(ctx, params.id),
  }),
  route({
    method: 'PATCH',
    url: '/categories/:id',
    summary: 'Rename or move a category',
    access: supplier,
    params: IdParams,
    body: CategoryPatch,
    response: Category,
    versioned: categories,
    conflicts,
    handle: (ctx, { params, body }) => updateCategory(ctx, params.id, body),
  }),
  route({
    method: 'DELETE',
    url: '/categories/:id',
    summary: 'Delete a category, which leaves its products without one',
    access: supplier,
    params: IdParams,
    handle: (ctx, { params }) => deleteCategory(ctx, params.id),
  }),
];

import type { Spanish } from '../languages';

export const reorder: Spanish['reorder'] = {
  again: 'Repetir pedido',
  againFrom: 'Repetir pedido a {{name}}',
  lastOrder: 'Último pedido {{number}}: {{total}}',
  merged: 'Se agregó a lo que ya había en tu carrito.',
  usual: 'Habituales',
  usualFrom: 'Productos habituales de {{name}}',
  usualHint: 'Lo que pediste en los últimos 90 días.',
  usually: 'Sueles pedir {{qty}}',
  openCart_one: 'Abrir carrito: {{count}} producto',
  openCart_many: 'Abrir carrito: {{count}} de productos',
  openCart_other: 'Abrir carrito: {{count}} productos',
  addAll: 'Agregar todo lo habitual',
  noUsual: 'Aún no hay productos habituales',
  noUsualHint: 'Aquí aparecerá lo que pidas a este proveedor.',
};

import type { Spanish } from '../languages';

export const phonedOrder: Spanish['phonedOrder'] = {
  title: 'Ingresar pedido',
  hint: 'Para una tienda que llamó.',
  whose: '¿De quién es el pedido?',
  findOutlet: 'Buscar una tienda',
  noOutlets: 'No hay tiendas vinculadas',
  noOutletsHint: 'Podrás ingresar un pedido cuando una tienda use su código de invitación.',
  noProducts: 'No hay productos que pedir',
  noProductsHint: 'Primero agrega productos en la pestaña Productos.',
  review_one: 'Revisar {{count}} producto, {{total}}',
  review_many: 'Revisar {{count}} de productos, {{total}}',
  review_other: 'Revisar {{count}} productos, {{total}}',
  note: 'Nota',
};

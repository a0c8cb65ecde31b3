import type { Spanish } from '../languages';

export const notifications: Spanish['notifications'] = {
  title: 'Notificaciones',
  topics: { orders: 'Estado de pedidos', reviews: 'Inventario y exhibición', chat: 'Mensajes de chat' },
  hint: 'Se muestran con la app abierta y se cuentan en su icono. Los contadores de las pestañas siempre se mantienen.',
  open: 'Ver',
  badged_one: '{{name}}, {{count}} novedad',
  badged_many: '{{name}}, {{count}} de novedades',
  badged_other: '{{name}}, {{count}} novedades',
  order: {
    submitted: 'Nuevo pedido {{number}}',
    confirmed: 'El pedido {{number}} fue confirmado',
    shipping: 'El pedido {{number}} va en camino',
    delivered: 'El pedido {{number}} fue entregado',
    cancelled: 'El pedido {{number}} fue cancelado',
    rejected: 'El pedido {{number}} fue rechazado',
  },
  stock: {
    reported: '{{outletName}} envió un reporte de inventario',
    compliant: '{{supplierName}} indicó que tu exhibición cumple',
    non_compliant: '{{supplierName}} indicó que tu exhibición no cumple',
    requested: '{{supplierName}} solicita un conteo de inventario',
  },
  issue: { opened: '{{from}} abrió “{{subject}}”', closed: '{{from}} cerró “{{subject}}”' },
  message: '{{from}} escribió en “{{subject}}”',
  several: {
    orders_one: 'Hay novedades de {{count}} pedido',
    orders_many: 'Hay novedades de {{count}} de pedidos',
    orders_other: 'Hay novedades de {{count}} pedidos',
    reviews_one: 'Hay novedades de {{count}} reporte de inventario',
    reviews_many: 'Hay novedades de {{count}} de reportes de inventario',
    reviews_other: 'Hay novedades de {{count}} reportes de inventario',
    chat_one: 'Hay novedades en {{count}} caso',
    chat_many: 'Hay novedades en {{count}} de casos',
    chat_other: 'Hay novedades en {{count}} casos',
  },
};

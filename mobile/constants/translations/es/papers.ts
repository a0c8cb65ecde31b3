import type { Spanish } from '../languages';

export const papers: Spanish['papers'] = {
  export: { title: 'Exportar pedidos', hint: 'Los pedidos que coinciden con tus filtros, una fila por producto.' },
  title: 'Preparación y notas de entrega',
  print: 'Imprimir: {{paper}}',
  share: 'Compartir en PDF: {{paper}}',
  noGoods: 'Los pedidos cancelados y rechazados no tienen nada que preparar ni entregar.',
  columns: {
    sku: 'SKU',
    product: 'Producto',
    unit: 'Unidad',
    qty: 'Cantidad',
    ordered: 'Pedido',
    price: 'Precio',
    amount: 'Importe',
  },
  pickList: {
    title: 'Lista de preparación',
    hint: 'Cantidades sumadas por producto',
    orders_one: '{{count}} pedido: {{numbers}}',
    orders_many: '{{count}} de pedidos: {{numbers}}',
    orders_other: '{{count}} pedidos: {{numbers}}',
    leftOut: 'Omitidos por cancelación o rechazo: {{numbers}}',
    shares: 'Por pedido — {{shares}}',
    picked: 'Listo',
  },
  deliveryNotes: {
    title: 'Notas de entrega',
    hint: 'Una por pedido, para firmar',
    heading: 'Nota de entrega del pedido {{number}}',
    from: 'De',
    to: 'Entregar a',
    receivedBy: 'Recibido por',
    date: 'Fecha',
    signature: 'Firma',
  },
};

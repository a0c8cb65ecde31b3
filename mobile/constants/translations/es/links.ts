import type { Spanish } from '../languages';

export const links: Spanish['links'] = {
  status: { pending: 'Invitación', active: 'Activo', ended: 'Terminado' },
  suppliers: {
    empty: 'Aún no hay proveedores',
    enterCode: 'Ingresar un código',
    currency: 'Precios en',
    endedHint: 'Pídele otro código para volver a hacer pedidos.',
  },
  redeem: {
    title: 'Vincular proveedor',
    message: 'Ingresa el código de invitación que te dio tu proveedor para ver sus productos y hacer pedidos.',
    confirm: 'Vincular',
    done: 'Te vinculaste con {{name}}',
  },
  outlets: {
    one: 'Tienda',
    search: 'Buscar tiendas',
    status: 'Estado',
    empty: 'Aún no hay tiendas',
    addFirst: 'Agrega tu primera tienda',
    unclaimed: 'No ha ingresado un código',
    added: 'Agregada',
    none: 'Ninguno',
    adminsOnly: 'Un administrador o propietario puede agregar tiendas y cambiar sus vínculos.',
  },
  form: {
    add: 'Agregar tienda',
    edit: 'Editar nombre e ID',
    message: 'Cada cliente recibe su propio código de invitación. Al ingresarlo, podrá hacerte pedidos.',
    name: 'Nombre del cliente',
    externalId: 'ID de back office',
    externalIdHint: 'Opcional. El número de este cliente en tu propio sistema.',
    create: 'Crear código',
  },
  code: {
    title: 'Código de invitación',
    hint: 'Da este código solo a {{name}}. Sirve una vez, hasta el {{date}}.',
    message:
      '{{supplier}} te invita a hacer pedidos con Supplier Retail Ordering. En la app, abre Menú, luego Proveedores, e ingresa el código {{code}} a más tardar el {{date}}.',
    renew: 'Crear otro código',
    renewed: 'Código nuevo creado. Los anteriores ya no sirven.',
    expired: 'El último código venció.',
    revive: 'Este vínculo terminó. Con un código nuevo, la tienda puede volver a vincularse y pedir como antes.',
  },
  share: {
    copy: 'Copiar',
    copied: 'Copiado',
    share: 'Compartir',
    failed: 'No funcionó en este dispositivo. Selecciona el texto y cópialo.',
  },
  end: {
    action: 'Desvincular',
    actionFor: 'Desvincular a {{name}}',
    title: '¿Desvincular a {{name}}?',
    message: {
      outlet:
        'Ya no verás sus productos ni podrás hacerle pedidos. Los pedidos en curso pueden completarse y tu historial se conserva. Para volver a vincularte necesitarás otro código.',
      supplier:
        'Ya no verá tus productos ni podrá hacerte pedidos. Los pedidos en curso pueden completarse y el historial se conserva. Con otro código podrá volver a vincularse.',
    },
    done: 'Vínculo terminado',
  },
  release: {
    action: 'Liberar vínculo',
    hint: 'Si otra tienda ingresó el código por error',
    title: '¿Liberar este vínculo?',
    message: '{{outlet}} saldrá del vínculo de {{name}}, y recibirás otro código para la tienda correcta.',
    confirm: 'Liberar',
    done: 'Vínculo liberado',
  },
};

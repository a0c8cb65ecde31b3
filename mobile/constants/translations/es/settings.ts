import type { Spanish } from '../languages';

export const settings: Spanish['settings'] = {
  account: 'Cuenta',
  profile: 'Perfil',
  name: 'Tu nombre',
  identifier: 'Inicias sesión con',
  language: { title: 'Idioma', current: 'Idioma: {{name}}' },
  password: {
    title: 'Cambiar contraseña',
    message: 'Se cerrará tu sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    done: 'Contraseña cambiada',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'No se puede deshacer. Se cerrarán todas tus sesiones y se perderá lo que no hayas enviado. Los negocios conservan los pedidos, movimientos y mensajes, con tu nombre en lo que hiciste.',
    soleOwner:
      'No hay otro propietario, así que {{name}} también se cierra. Sus vínculos terminan y su personal pierde el acceso.',
    closeToo: 'Eliminar y cerrar negocio',
    done: 'Tu cuenta fue eliminada',
  },
  business: 'Negocio',
  details: 'Datos del negocio',
  minOrderTotal: 'Pedido mínimo',
  minOrderHint: 'El total más bajo que puede pedir una tienda, tras el descuento. Déjalo vacío si no hay mínimo.',
  linked: { suppliers: 'Proveedores vinculados', outlets: 'Tiendas vinculadas' },
};

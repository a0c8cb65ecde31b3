import type { Spanish } from '../languages';

export const onboarding: Spanish['onboarding'] = {
  title: '¿Cuál es tu negocio?',
  invited: '¿Te unes a un negocio que ya está aquí? Abre el enlace de invitación que te enviaron.',
  signOut: 'Cerrar sesión',
  kinds: {
    outlet: { label: 'Tienda', hint: 'Pide para un punto de venta', title: 'Configura tu tienda' },
    agent: { label: 'Agente', hint: 'Pide como distribuidor', title: 'Configura tu agencia' },
    supplier: { label: 'Proveedor', hint: 'Vende a tiendas y agentes', title: 'Configura tu empresa' },
  },
  seenBy: { outlet: 'Tus proveedores ven tu nombre y dirección.', supplier: 'Tus tiendas ven tu nombre y logo.' },
  create: 'Crear negocio',
  business: {
    name: 'Nombre del negocio',
    address: 'Dirección',
    lat: 'Latitud',
    lng: 'Longitud',
    positionHint: 'Opcional, en grados, como 19,4326 y -99,1332.',
    currency: 'Moneda',
    currencyHint: 'No se puede cambiar cuando ya tienes un producto.',
    timeZone: 'Zona horaria',
    timeZoneHint: 'Define cuándo empieza y termina tu día.',
    logo: 'Logo',
  },
  skip: 'Omitir por ahora',
};

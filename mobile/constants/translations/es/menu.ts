import type { Spanish } from '../languages';

export const menu: Spanish['menu'] = {
  business: 'Tu negocio',
  account: 'Tu cuenta',
  profile: 'Perfil de {{name}}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Para volver a entrar necesitarás conexión, y tu contraseña o un código.',
};

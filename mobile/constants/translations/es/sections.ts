import type { Spanish } from '../languages';

export const sections: Spanish['sections'] = {
  home: 'Inicio',
  catalogue: 'Catálogo',
  orders: 'Pedidos',
  stock: 'Inventario',
  products: 'Productos',
  menu: 'Menú',
  analytics: 'Análisis',
  programs: 'Programas',
  posts: 'Publicaciones',
  surveys: 'Encuestas',
  debt: 'Deuda',
  ledger: 'Cuentas',
  issues: 'Casos',
  suppliers: 'Proveedores',
  outlets: 'Tiendas',
  categories: 'Categorías',
  spreadsheets: 'Importar y exportar',
  staff: 'Personal',
  backOffice: 'Back office',
  settings: 'Ajustes',
};

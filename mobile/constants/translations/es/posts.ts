import type { Spanish } from '../languages';

export const posts: Spanish['posts'] = {
  news: 'Novedades',
  one: 'Publicación',
  add: 'Nueva publicación',
  addHint: 'Comparte novedades con tus tiendas.',
  addFirst: 'Escribir una publicación',
  edit: 'Editar publicación',
  empty: 'Aún no hay novedades',
  emptyHint: {
    outlet: 'Aquí aparece lo que publican tus proveedores.',
    supplier: 'Una publicación aparece en el Inicio de cada tienda vinculada.',
  },
  form: { title: 'Título', body: 'Texto', image: 'Imagen (opcional)', publish: 'Publicar' },
  published: 'Publicado',
  remove: 'Quitar publicación',
  removeTitle: '¿Quitar esta publicación?',
  removeMessage: 'Tus tiendas dejarán de verla.',
  removed: 'Publicación quitada',
};

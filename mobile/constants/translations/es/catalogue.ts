import type { Spanish } from '../languages';

export const catalogue: Spanish['catalogue'] = {
  supplier: 'Proveedor: {{name}}',
  chooseSupplier: 'Elige un proveedor',
  noSuppliers: 'Vincula un proveedor para ver productos',
  noSuppliersHint: 'Pide a tu proveedor un código de invitación.',
  linkSupplier: 'Vincular proveedor',
  percentOff: '{{percent}}% dto.',
  promo: 'Promo',
  programs: 'Programas',
  discountApplies: 'Tienes {{percent}}% de descuento en tu carrito',
  discountBeaten: '{{percent}}% de descuento. Solo se aplica tu mejor descuento.',
  discountOnApproval: '{{percent}}% de descuento cuando se apruebe tu inscripción',
  empty: 'Aún no hay productos',
  emptyHint: '{{name}} no ha publicado ninguno. Aparecerán aquí en cuanto lo haga.',
};

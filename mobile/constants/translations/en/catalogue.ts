export const catalogue = {
  supplier: 'Supplier: {{name}}',
  chooseSupplier: 'Choose a supplier',
  noSuppliers: 'Link a supplier to see products',
  noSuppliersHint: 'Ask your supplier for an invite code.',
  linkSupplier: 'Link a supplier',
  empty: 'No products yet',
  emptyHint: '{{name}} has not published any. They appear here as soon as it does.',
};

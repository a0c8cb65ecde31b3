export const programInput = (fields = {}) => ({
  type: 'promotion',
  title: 'Test Program',
  body: '',
  start: '2000-01-01',
  end: '2999-12-31',
  status: 'active',
  productIds: [],
  ...fields,
});

export const newProgram = (supplier, fields = {}) => supplier.ok('POST /programs', programInput(fields));

import { link, newColleague, newOutlet, newPerson, newProduct, newSupplier } from '../cast';
import { newUpload } from '../images';
import { newProgram } from '../programs';

/**
 * A supplier and an outlet that trade, and those who must not get at their records. Text with "Victim" in it counts
 * as a secret of its row. `shares` tells the rows that a link rightly opens to a stranger.
 */
export async function setScene(server) {
  const [supplier, outlet, otherSupplier, otherOutlet, unlinkedOutlet, newcomer] = await Promise.all([
    newSupplier(server, { name: 'Victim Supplier', address: 'Victim Depot' }),
    newOutlet(server, { name: 'Victim Outlet', address: 'Victim Street' }),
    newSupplier(server),
    newOutlet(server),
    newOutlet(server),
    newPerson(server),
  ]);
  const [supplierStaff, outletStaff] = await Promise.all([supplier, outlet].map((as) => newColleague(server, as)));
  const activeLink = await link(supplier, outlet);
  await supplier.ok(`PATCH /links/${activeLink.id}`, { name: 'Victim Customer', externalId: 'Victim-1' });
  await supplier.ok('POST /links', { name: 'Victim Prospect' });
  await link(supplier, otherOutlet);
  await link(otherSupplier, outlet);
  const upload = await newUpload(supplier);
  const category = await supplier.ok('POST /categories', { name: 'Victim Category' });
  const product = await newProduct(supplier, {
    name: 'Victim Goods',
    categoryId: category.id,
    imageUrls: [upload.url],
  });
  const orderInput = { supplierId: supplier.id, lines: [{ productId: product.id, qty: 2 }], note: 'Victim Note' };
  const order = await outlet.ok('POST /orders', orderInput);
  const program = await newProgram(supplier, { title: 'Victim Program', productIds: [product.id] });
  const draft = await newProgram(supplier, { title: 'Victim Draft', status: 'draft' });
  const registration = await outlet.ok(`POST /programs/${program.id}/registrations`);

  const isOnShow = ({ table, row, text }) =>
    ['organizations', 'categories', 'products', 'programs', 'posts', 'surveys', 'uploads'].includes(table) &&
    text.includes(supplier.id) &&
    row.status !== 'draft';
  const outsiders = {
    signedOut: { call: (...args) => server.call(null, ...args) },
    newcomer,
    unlinkedOutlet,
    otherOutlet: { ...otherOutlet, shares: isOnShow },
    otherSupplier: { ...otherSupplier, shares: ({ table, row }) => table === 'organizations' && row.id === outlet.id },
  };
  const victims = [supplier, outlet, supplierStaff, outletStaff];
  const userIds = await Promise.all(victims.map(async (as) => (await as.ok('GET /me')).user.id));
  return {
    ...{ supplier, outlet, supplierStaff, outletStaff, activeLink, upload, category, product, orderInput, order },
    ...{ server, program, draft, registration },
    strangers: { ...outsiders, supplierStaff, outletStaff },
    victimIds: [supplier.id, outlet.id, ...userIds],
  };
}

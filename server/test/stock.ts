import { formWith, plainImage } from './images';
import { newProgram } from './programs';

let photos = 0;

/** Each has a size of its own, and so is a picture that nobody has sent before. */
export const newShelfPhoto = async (outlet, width = 20 + photos++) =>
  (await outlet.ok('POST /uploads?purpose=shelf', formWith(await plainImage(width).png().toBuffer()))).url;

/** A display program that these outlets are approved for. */
export async function newDisplay(supplier, outlets, fields = {}) {
  const program = await newProgram(supplier, { type: 'display', ...fields });
  for (const outlet of outlets) {
    const { id } = await outlet.ok(`POST /programs/${program.id}/registrations`);
    await supplier.ok(`PATCH /registrations/${id}`, { status: 'approved' });
  }
  return program;
}

export async function deliverOrder(supplier, outlet, lines) {
  const order = await outlet.ok('POST /orders', { supplierId: supplier.id, lines });
  for (const status of ['confirmed', 'shipping', 'delivered']) {
    await supplier.ok(`PATCH /orders/${order.id}/status`, { status });
  }
  return order;
}

export const phonedOrder = {
  title: 'Enter an order',
  hint: 'For an outlet that phoned.',
  whose: 'Whose order is it?',
  findOutlet: 'Find an outlet',
  noOutlets: 'No linked outlets',
  noOutletsHint: 'An order can be entered once an outlet has used its invite code.',
  noProducts: 'No products to order',
  noProductsHint: 'Add products in the Products tab first.',
  review_one: 'Review {{count}} product, {{total}}',
  review_other: 'Review {{count}} products, {{total}}',
  note: 'Note',
};

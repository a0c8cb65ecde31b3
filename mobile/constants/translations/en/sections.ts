export const sections = {
  home: 'Home',
  catalogue: 'Catalogue',
  orders: 'Orders',
  stock: 'Stock',
  products: 'Products',
  menu: 'Menu',
  programs: 'Programs',
  suppliers: 'Suppliers',
  outlets: 'Outlets',
  categories: 'Categories',
  staff: 'Staff',
  settings: 'Settings',
};

import type { Vietnamese } from '../languages';

export const sections: Vietnamese['sections'] = {
  home: 'Trang chủ',
  catalogue: 'Hàng hóa',
  orders: 'Đơn hàng',
  stock: 'Tồn kho',
  products: 'Sản phẩm',
  menu: 'Menu',
  analytics: 'Phân tích',
  programs: 'Chương trình',
  posts: 'Bài đăng',
  surveys: 'Khảo sát',
  debt: 'Công nợ',
  ledger: 'Sổ công nợ',
  issues: 'Trao đổi',
  suppliers: 'Nhà cung cấp',
  outlets: 'Cửa hàng',
  categories: 'Danh mục',
  spreadsheets: 'Nhập và xuất tệp',
  staff: 'Nhân viên',
  backOffice: 'Hệ thống nội bộ',
  settings: 'Cài đặt',
};

import type { Vietnamese } from '../languages';

export const reorder: Vietnamese['reorder'] = {
  again: 'Đặt lại',
  againFrom: 'Đặt lại từ {{name}}',
  lastOrder: 'Đơn gần nhất {{number}}: {{total}}',
  merged: 'Đã cộng vào hàng có sẵn trong giỏ.',
  usual: 'Hàng hay đặt',
  usualFrom: 'Hàng hay đặt từ {{name}}',
  usualHint: 'Hàng bạn đã đặt trong 90 ngày qua.',
  usually: 'Thường đặt {{qty}}',
  openCart_other: 'Mở giỏ: {{count}} sản phẩm',
  addAll: 'Thêm tất cả như thường lệ',
  noUsual: 'Chưa có hàng hay đặt',
  noUsualHint: 'Hàng bạn đặt từ nhà cung cấp này sẽ hiện ở đây.',
};

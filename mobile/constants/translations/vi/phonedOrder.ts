import type { Vietnamese } from '../languages';

export const phonedOrder: Vietnamese['phonedOrder'] = {
  title: 'Nhập đơn',
  hint: 'Cho cửa hàng gọi điện đặt.',
  whose: 'Đơn của cửa hàng nào?',
  findOutlet: 'Tìm cửa hàng',
  noOutlets: 'Chưa liên kết cửa hàng nào',
  noOutletsHint: 'Bạn nhập được đơn khi cửa hàng đã dùng mã mời.',
  noProducts: 'Chưa có sản phẩm để đặt',
  noProductsHint: 'Hãy thêm sản phẩm trong thẻ Sản phẩm trước.',
  review_other: 'Xem lại {{count}} sản phẩm, {{total}}',
  note: 'Ghi chú',
};

import type { Vietnamese } from '../languages';

export const notifications: Vietnamese['notifications'] = {
  title: 'Thông báo',
  topics: { orders: 'Cập nhật đơn hàng', reviews: 'Tồn kho và trưng bày', chat: 'Tin nhắn' },
  hint: 'Thông báo hiện khi ứng dụng đang mở và được đếm trên biểu tượng. Số đếm trên các thẻ luôn hiển thị.',
  open: 'Xem',
  badged_other: '{{name}}, {{count}} mục mới',
  order: {
    submitted: 'Đơn mới {{number}}',
    confirmed: 'Đơn {{number}} đã được xác nhận',
    shipping: 'Đơn {{number}} đang giao',
    delivered: 'Đơn {{number}} đã giao',
    cancelled: 'Đơn {{number}} đã bị hủy',
    rejected: 'Đơn {{number}} bị từ chối',
  },
  stock: {
    reported: '{{outletName}} đã gửi báo cáo tồn kho',
    compliant: '{{supplierName}} chấm trưng bày của bạn đạt',
    non_compliant: '{{supplierName}} chấm trưng bày của bạn không đạt',
    requested: '{{supplierName}} yêu cầu kiểm kho',
  },
  issue: { opened: '{{from}} đã mở “{{subject}}”', closed: '{{from}} đã đóng “{{subject}}”' },
  message: '{{from}} đã nhắn trong “{{subject}}”',
  several: {
    orders_other: 'Có tin mới về {{count}} đơn hàng',
    reviews_other: 'Có tin mới về {{count}} báo cáo tồn kho',
    chat_other: 'Có tin mới trong {{count}} trao đổi',
  },
};

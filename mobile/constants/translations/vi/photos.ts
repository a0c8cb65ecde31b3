import type { Vietnamese } from '../languages';

export const photos: Vietnamese['photos'] = {
  take: 'Chụp ảnh',
  choose: 'Chọn từ thư viện',
  photo: 'Ảnh {{number}}',
  remove: 'Xóa ảnh {{number}}',
  uploading: 'Đang tải ảnh lên',
  unsent: 'Ảnh chưa tải lên: {{count}}.',
  unreadable: 'Không đọc được tệp này dưới dạng ảnh. Hãy chọn tệp khác.',
  tooLarge: 'Ảnh lớn hơn {{megabytes}} MB hoặc {{megapixels}} megapixel. Hãy chọn ảnh nhỏ hơn.',
  open: 'Xem lớn ảnh {{number}}',
  position: 'Ảnh {{number}}/{{total}}',
  previous: 'Ảnh trước',
  next: 'Ảnh sau',
  zoomIn: 'Phóng to',
  zoomOut: 'Thu nhỏ',
  failed: 'Không tải được ảnh này',
  cameraDenied: 'Ứng dụng chưa được phép dùng máy ảnh. Hãy cho phép trong cài đặt, hoặc chọn từ thư viện.',
  openSettings: 'Mở cài đặt',
};

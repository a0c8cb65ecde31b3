import type { Vietnamese } from '../languages';

export const scanning: Vietnamese['scanning'] = {
  scan: 'Quét mã vạch',
  hint: 'Giữ mã vạch nằm ngang trong khung.',
  denied: 'Ứng dụng chưa được phép dùng máy ảnh. Hãy cho phép trong cài đặt, hoặc nhập dãy số dưới mã vạch.',
  failed: 'Không bật được máy ảnh. Hãy nhập dãy số dưới mã vạch.',
};

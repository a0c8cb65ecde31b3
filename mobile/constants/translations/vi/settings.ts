import type { Vietnamese } from '../languages';

export const settings: Vietnamese['settings'] = {
  account: 'Tài khoản',
  profile: 'Hồ sơ',
  name: 'Tên của bạn',
  identifier: 'Bạn đăng nhập bằng',
  language: { title: 'Ngôn ngữ', current: 'Ngôn ngữ: {{name}}' },
  password: {
    title: 'Đổi mật khẩu',
    message: 'Bạn sẽ bị đăng xuất trên các thiết bị khác.',
    current: 'Mật khẩu hiện tại',
    done: 'Đã đổi mật khẩu',
  },
  deletion: {
    action: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Không thể hoàn tác. Bạn bị đăng xuất ở mọi nơi và các mục chưa gửi sẽ mất. Các doanh nghiệp vẫn giữ đơn hàng, sổ công nợ và tin nhắn, kèm tên bạn ở những việc bạn đã làm.',
    soleOwner:
      'Bạn là chủ sở hữu duy nhất nên {{name}} cũng sẽ đóng. Các liên kết kết thúc và nhân viên mất quyền truy cập.',
    closeToo: 'Xóa và đóng doanh nghiệp',
    done: 'Đã xóa tài khoản của bạn',
  },
  business: 'Doanh nghiệp',
  details: 'Thông tin doanh nghiệp',
  minOrderTotal: 'Đơn tối thiểu',
  minOrderHint: 'Tổng tiền thấp nhất cửa hàng được đặt, sau chiết khấu. Để trống nếu không giới hạn.',
  linked: { suppliers: 'Nhà cung cấp đã liên kết', outlets: 'Cửa hàng đã liên kết' },
};

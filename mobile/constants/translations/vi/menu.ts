import type { Vietnamese } from '../languages';

export const menu: Vietnamese['menu'] = {
  business: 'Doanh nghiệp của bạn',
  account: 'Tài khoản của bạn',
  profile: 'Hồ sơ của {{name}}',
  signOut: 'Đăng xuất',
  signOutTitle: 'Đăng xuất?',
  signOutMessage: 'Để đăng nhập lại, bạn cần có mạng và mật khẩu hoặc mã.',
};

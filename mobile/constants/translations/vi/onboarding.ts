import type { Vietnamese } from '../languages';

export const onboarding: Vietnamese['onboarding'] = {
  title: 'Bạn kinh doanh gì?',
  invited: 'Tham gia doanh nghiệp đã có ở đây? Hãy mở đường dẫn mời mà họ gửi.',
  signOut: 'Đăng xuất',
  kinds: {
    outlet: { label: 'Cửa hàng', hint: 'Đặt hàng cho điểm bán', title: 'Thiết lập cửa hàng' },
    agent: { label: 'Đại lý', hint: 'Đặt hàng để phân phối', title: 'Thiết lập đại lý' },
    supplier: { label: 'Nhà cung cấp', hint: 'Bán cho cửa hàng và đại lý', title: 'Thiết lập công ty' },
  },
  seenBy: { outlet: 'Nhà cung cấp thấy tên và địa chỉ của bạn.', supplier: 'Cửa hàng thấy tên và logo của bạn.' },
  create: 'Tạo doanh nghiệp',
  business: {
    name: 'Tên doanh nghiệp',
    address: 'Địa chỉ',
    lat: 'Vĩ độ',
    lng: 'Kinh độ',
    positionHint: 'Tùy chọn, tính bằng độ, như 10,7769 và 106,7009.',
    currency: 'Tiền tệ',
    currencyHint: 'Không đổi được khi đã có sản phẩm.',
    timeZone: 'Múi giờ',
    timeZoneHint: 'Quyết định lúc một ngày bắt đầu và kết thúc.',
    logo: 'Logo',
  },
  skip: 'Để sau',
};

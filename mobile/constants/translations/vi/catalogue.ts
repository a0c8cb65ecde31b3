import type { Vietnamese } from '../languages';

export const catalogue: Vietnamese['catalogue'] = {
  supplier: 'Nhà cung cấp: {{name}}',
  chooseSupplier: 'Chọn nhà cung cấp',
  noSuppliers: 'Liên kết nhà cung cấp để xem sản phẩm',
  noSuppliersHint: 'Hãy xin mã mời từ nhà cung cấp.',
  linkSupplier: 'Liên kết nhà cung cấp',
  percentOff: 'Giảm {{percent}}%',
  promo: 'Ưu đãi',
  programs: 'Chương trình',
  discountApplies: 'Bạn được giảm {{percent}}% trong giỏ hàng',
  discountBeaten: 'Giảm {{percent}}%. Chỉ áp dụng mức chiết khấu cao nhất của bạn.',
  discountOnApproval: 'Giảm {{percent}}% khi đăng ký của bạn được duyệt',
  empty: 'Chưa có sản phẩm',
  emptyHint: '{{name}} chưa đăng sản phẩm nào. Khi có, sản phẩm sẽ hiện ở đây.',
};

import type { Vietnamese } from '../languages';

export const papers: Vietnamese['papers'] = {
  export: { title: 'Xuất đơn hàng', hint: 'Các đơn khớp bộ lọc, mỗi sản phẩm một dòng.' },
  title: 'Phiếu soạn hàng và giao hàng',
  print: 'In: {{paper}}',
  share: 'Chia sẻ PDF: {{paper}}',
  noGoods: 'Đơn đã hủy và bị từ chối không có hàng để soạn hay giao.',
  columns: {
    sku: 'SKU',
    product: 'Sản phẩm',
    unit: 'Đơn vị',
    qty: 'Số lượng',
    ordered: 'Đã đặt',
    price: 'Đơn giá',
    amount: 'Thành tiền',
  },
  pickList: {
    title: 'Phiếu soạn hàng',
    hint: 'Số lượng cộng gộp theo sản phẩm',
    orders_other: '{{count}} đơn: {{numbers}}',
    leftOut: 'Không tính vì đã hủy hoặc bị từ chối: {{numbers}}',
    shares: 'Theo đơn — {{shares}}',
    picked: 'Đã soạn',
  },
  deliveryNotes: {
    title: 'Phiếu giao hàng',
    hint: 'Mỗi đơn một phiếu, để ký nhận',
    heading: 'Phiếu giao hàng của đơn {{number}}',
    from: 'Bên giao',
    to: 'Giao đến',
    receivedBy: 'Người nhận',
    date: 'Ngày',
    signature: 'Chữ ký',
  },
};

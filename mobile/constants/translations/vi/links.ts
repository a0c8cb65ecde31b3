import type { Vietnamese } from '../languages';

export const links: Vietnamese['links'] = {
  status: { pending: 'Đã mời', active: 'Đã liên kết', ended: 'Đã kết thúc' },
  suppliers: {
    empty: 'Chưa có nhà cung cấp',
    enterCode: 'Nhập mã mời',
    currency: 'Giá tính bằng',
    endedHint: 'Hãy xin mã mới để đặt hàng lại.',
  },
  redeem: {
    title: 'Liên kết nhà cung cấp',
    message: 'Nhập mã mời từ nhà cung cấp để xem sản phẩm và đặt hàng.',
    confirm: 'Liên kết',
    done: 'Đã liên kết với {{name}}',
  },
  outlets: {
    one: 'Cửa hàng',
    search: 'Tìm cửa hàng',
    status: 'Trạng thái',
    empty: 'Chưa có cửa hàng',
    addFirst: 'Thêm cửa hàng đầu tiên',
    unclaimed: 'Chưa nhập mã',
    added: 'Ngày thêm',
    none: 'Không có',
    adminsOnly: 'Quản trị viên hoặc chủ sở hữu có thể thêm cửa hàng và đổi liên kết.',
  },
  form: {
    add: 'Thêm cửa hàng',
    edit: 'Sửa tên và mã',
    message: 'Mỗi khách hàng có một mã mời riêng. Nhập mã xong, họ có thể đặt hàng của bạn.',
    name: 'Tên khách hàng',
    externalId: 'Mã nội bộ',
    externalIdHint: 'Tùy chọn. Mã của khách hàng này trong hệ thống của bạn.',
    create: 'Lấy mã',
  },
  code: {
    title: 'Mã mời',
    hint: 'Chỉ đưa mã này cho {{name}}. Mã dùng một lần, đến {{date}}.',
    message:
      '{{supplier}} mời bạn đặt hàng qua Supplier Retail Ordering. Trong ứng dụng, mở Menu, chọn Nhà cung cấp và nhập mã {{code}}, chậm nhất là {{date}}.',
    renew: 'Tạo mã mới',
    renewed: 'Đã tạo mã mới. Các mã cũ hết hiệu lực.',
    expired: 'Mã gần nhất đã hết hạn.',
    revive: 'Liên kết này đã kết thúc. Với mã mới, cửa hàng có thể liên kết lại và đặt hàng như trước.',
  },
  share: {
    copy: 'Sao chép',
    copied: 'Đã sao chép',
    share: 'Chia sẻ',
    failed: 'Không thực hiện được trên thiết bị này. Hãy chọn đoạn chữ rồi sao chép.',
  },
  end: {
    action: 'Ngừng liên kết',
    actionFor: 'Ngừng liên kết với {{name}}',
    title: 'Ngừng liên kết với {{name}}?',
    message: {
      outlet:
        'Bạn sẽ không xem được sản phẩm hay đặt hàng nữa. Đơn đang xử lý vẫn có thể hoàn tất và lịch sử vẫn còn. Muốn liên kết lại, bạn cần mã mới từ họ.',
      supplier:
        'Họ sẽ không xem được sản phẩm hay đặt hàng nữa. Đơn đang xử lý vẫn có thể hoàn tất và lịch sử vẫn còn. Họ có thể liên kết lại bằng mã mới.',
    },
    done: 'Đã ngừng liên kết',
  },
  release: {
    action: 'Gỡ liên kết',
    hint: 'Khi cửa hàng khác nhập nhầm mã',
    title: 'Gỡ liên kết này?',
    message: '{{outlet}} sẽ bị gỡ khỏi liên kết của {{name}}, và bạn nhận mã mới để đưa cho đúng cửa hàng.',
    confirm: 'Gỡ',
    done: 'Đã gỡ liên kết',
  },
};

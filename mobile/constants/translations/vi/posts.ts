import type { Vietnamese } from '../languages';

export const posts: Vietnamese['posts'] = {
  news: 'Tin mới',
  one: 'Bài đăng',
  add: 'Bài đăng mới',
  addHint: 'Chia sẻ tin mới với cửa hàng.',
  addFirst: 'Viết bài đăng',
  edit: 'Sửa bài đăng',
  empty: 'Chưa có tin mới',
  emptyHint: {
    outlet: 'Bài đăng của nhà cung cấp hiện ở đây.',
    supplier: 'Bài đăng hiện trên Trang chủ của mọi cửa hàng đã liên kết.',
  },
  form: { title: 'Tiêu đề', body: 'Nội dung', image: 'Ảnh (tùy chọn)', publish: 'Đăng' },
  published: 'Đã đăng bài',
  remove: 'Xóa bài đăng',
  removeTitle: 'Xóa bài đăng này?',
  removeMessage: 'Cửa hàng sẽ không thấy bài này nữa.',
  removed: 'Đã xóa bài đăng',
};

import type { Vietnamese } from '../languages';

export const coverage: Vietnamese['coverage'] = {
  days_other: '{{count}} ngày',
  open: 'Số ngày tồn, {{name}}: {{figure}}. Xem cách tính',
  out: 'Hết hàng',
  low: 'Sắp hết',
  short: {
    'too-few-counts': 'Chưa đủ lần kiểm',
    'nothing-consumed': 'Không tiêu thụ',
    'unexplained-stock': 'Tồn dư chưa rõ',
  },
  previous: 'Lần kiểm trước',
  latest: 'Lần kiểm mới nhất',
  delivered: 'Đã giao giữa hai lần',
  noDeliveries: 'Không giao hàng',
  order: 'Đơn {{reference}}',
  outside: 'Giao hàng ngoài {{reference}}',
  return: 'Trả hàng {{reference}}',
  consumption: 'Tiêu thụ',
  consumptionSum: '{{previous}} + {{delivered}} − {{latest}}',
  daily: 'Tiêu thụ mỗi ngày',
  dailySum: '{{consumption}} ÷ {{days}}',
  title: 'Số ngày tồn',
  coverageSum: '{{latest}} ÷ {{daily}} mỗi ngày',
};

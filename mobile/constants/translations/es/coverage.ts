import type { Spanish } from '../languages';

export const coverage: Spanish['coverage'] = {
  days_one: '{{count}} día',
  days_many: '{{count}} de días',
  days_other: '{{count}} días',
  open: 'Cobertura, {{name}}: {{figure}}. Ver el cálculo',
  out: 'Agotado',
  low: 'Cobertura baja',
  short: {
    'too-few-counts': 'Faltan conteos',
    'nothing-consumed': 'Sin consumo',
    'unexplained-stock': 'Sobrante sin explicar',
  },
  previous: 'Conteo anterior',
  latest: 'Último conteo',
  delivered: 'Entregado entre ambos',
  noDeliveries: 'Sin entregas',
  order: 'Pedido {{reference}}',
  outside: 'Entrega externa {{reference}}',
  return: 'Devolución {{reference}}',
  consumption: 'Consumo',
  consumptionSum: '{{previous}} + {{delivered}} − {{latest}}',
  daily: 'Consumo diario',
  dailySum: '{{consumption}} ÷ {{days}}',
  title: 'Cobertura',
  coverageSum: '{{latest}} ÷ {{daily}} al día',
};

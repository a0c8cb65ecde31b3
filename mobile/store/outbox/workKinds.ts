import type { Order } from '@sro/domain/orders/schemas';
import type { StockReport } from '@sro/domain/stock/schemas';
import type { SurveyResponse } from '@sro/domain/surveys/schemas';
import { i18n } from '@/constants/translations/i18n';
import { api } from '@/services/api/api';
import { surveysApi } from '@/services/api/surveys';
import { toast } from '@/utils/toast';
import { cartActions } from '../carts';
import type { AppThunk } from '../store';
import type { Work } from './outboxSlice';

interface WorkKind {
  /** Where the body is posted. */
  url: string;
  /** Runs once the server has returned the record. */
  onSent(record: { id: string }): AppThunk;
}

export const workKinds: Record<Work['kind'], WorkKind> = {
  order: {
    url: '/orders',
    onSent: (order: Order) => (dispatch) => {
      dispatch(cartActions.orderPlaced({ supplierId: order.supplierId, orderId: order.id }));
      dispatch(api.util.invalidateTags(['order']));
      toast.success(i18n.t('cart.placed', { number: order.number, name: order.supplierName }));
    },
  },
  stockReport: {
    url: '/stock-reports',
    onSent: (report: StockReport) => (dispatch) => {
      dispatch(api.util.invalidateTags(['stockReport']));
      toast.success(i18n.t('stock.sent', { name: report.supplierName }));
    },
  },
  surveyResponse: {
    url: '/survey-responses',
    onSent: (response: SurveyResponse) => (dispatch) => {
      // Otherwise the empty form would show again until the survey has been reloaded.
      dispatch(surveysApi.util.updateQueryData('survey', response.surveyId, (survey) => ({ ...survey, response })));
      dispatch(api.util.invalidateTags(['surveyResponse']));
      toast.success(i18n.t('surveys.sent'));
    },
  },
};

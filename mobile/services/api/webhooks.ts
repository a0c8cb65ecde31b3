import type {
  FullWebhookDelivery,
  NewWebhook,
  SecretRotation,
  Webhook,
  WebhookDelivery,
  WebhookDeliveryQuery,
  WebhookPatch,
  WebhookWithSecret,
} from '@sro/domain/webhooks/schemas';
import { api } from './api';
import { byCursor, pagedList, type Cursor, type Page } from './pagedList';

type LogFilters = Pick<WebhookDeliveryQuery, 'status'> & { id: string };

const reads = { providesTags: ['webhook'] } as const;
const writes = { invalidatesTags: ['webhook'] } as const;

const webhooksApi = api.injectEndpoints({
  endpoints: (build) => ({
    webhooks: build.infiniteQuery<Page<Webhook>, void, Cursor>({ ...pagedList<void>('/webhooks'), ...reads }),
    webhook: build.query<Webhook, string>({ query: (id) => `/webhooks/${id}`, ...reads }),
    webhookDeliveries: build.infiniteQuery<Page<WebhookDelivery>, LogFilters, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { id, status }, pageParam: cursor }) => ({
        url: `/webhooks/${id}/deliveries`,
        params: { status, cursor },
      }),
      ...reads,
    }),
    webhookDelivery: build.query<FullWebhookDelivery, string>({ query: (id) => `/webhook-deliveries/${id}`, ...reads }),
    createWebhook: build.mutation<WebhookWithSecret, NewWebhook>({
      query: (data) => ({ url: '/webhooks', method: 'POST', data }),
      ...writes,
    }),
    updateWebhook: build.mutation<Webhook, WebhookPatch & Pick<Webhook, 'id' | 'version'>>({
      query: ({ id, version, ...data }) => ({ url: `/webhooks/${id}`, method: 'PATCH', data, ifMatch: version }),
      ...writes,
    }),
    deleteWebhook: build.mutation<void, string>({
      query: (id) => ({ url: `/webhooks/${id}`, method: 'DELETE' }),
      ...writes,
    }),
    rotateSecret: build.mutation<WebhookWithSecret, SecretRotation & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/webhooks/${id}/secret`, method: 'POST', data }),
      ...writes,
    }),
    sendTestEvent: build.mutation<FullWebhookDelivery, string>({
      query: (id) => ({ url: `/webhooks/${id}/test`, method: 'POST' }),
      ...writes,
    }),
    resendDelivery: build.mutation<FullWebhookDelivery, string>({
      query: (id) => ({ url: `/webhook-deliveries/${id}/resend`, method: 'POST' }),
      ...writes,
    }),
  }),
});

export const {
  useCreateWebhookMutation,
  useDeleteWebhookMutation,
  useResendDeliveryMutation,
  useRotateSecretMutation,
  useSendTestEventMutation,
  useUpdateWebhookMutation,
  useWebhookDeliveriesInfiniteQuery,
  useWebhookDeliveryQuery,
  useWebhookQuery,
  useWebhooksInfiniteQuery,
} = webhooksApi;

/** Tries are not changes to a record, so no socket tells of them. */
export const polled = { pollingInterval: 5000, refetchOnMountOrArgChange: true };

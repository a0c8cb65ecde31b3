export { WebhookScreen as default } from '@/components/webhooks/WebhookScreen';

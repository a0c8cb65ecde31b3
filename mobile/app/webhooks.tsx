export { WebhooksScreen as default } from '@/components/webhooks/WebhooksScreen';

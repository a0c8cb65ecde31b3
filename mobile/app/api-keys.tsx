export { ApiKeysScreen as default } from '@/components/apiKeys/ApiKeysScreen';

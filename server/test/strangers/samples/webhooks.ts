import { onTestFinished } from 'vitest';
import { startReceiver } from '../../startReceiver';
import { repeated } from '../sampleParts';

/** Paused, so that nothing changes in the background. */
async function webhookInput() {
  const receiver = await startReceiver();
  onTestFinished(receiver.close);
  return { url: receiver.url, eventTypes: ['order.created'], paused: true };
}

const aWebhook = async ({ supplier }) => ({ id: (await supplier.ok('POST /webhooks', await webhookInput())).id });

async function aDelivery(scene) {
  const { id } = await aWebhook(scene);
  return { id: (await scene.supplier.ok(`POST /webhooks/${id}/test`)).id };
}

export const samples = {
  'POST /webhooks': async ({ supplier }) => [
    { body: await webhookInput(), may: ['otherSupplier'] },
    await repeated(supplier, '/webhooks', await webhookInput()),
  ],
  'GET /webhooks': (scene) => aWebhook(scene).then(() => ({ may: ['otherSupplier'] })),
  'GET /webhooks/:id': aWebhook,
  'PATCH /webhooks/:id': async (scene) => ({ ...(await aWebhook(scene)), body: { eventTypes: ['link.created'] } }),
  'DELETE /webhooks/:id': aWebhook,
  'POST /webhooks/:id/secret': aWebhook,
  'POST /webhooks/:id/test': aWebhook,
  'GET /webhooks/:id/deliveries': aWebhook,
  'GET /webhook-deliveries/:id': aDelivery,
  'POST /webhook-deliveries/:id/resend': aDelivery,
};

/** An API key of this supplier's, which makes calls as a person of the cast does. `id` is the supplier's. */
export async function newKey(server, supplier, scopes = ['*'], name = 'Test Key') {
  const { id: keyId, key: accessToken } = await supplier.ok('POST /api-keys', { name, scopes });
  return {
    id: supplier.id,
    keyId,
    accessToken,
    call: (...args) => server.call(accessToken, ...args),
    ok: (...args) => server.ok(accessToken, ...args),
  };
}

/** What `toMatchObject` expects of a refused call. */
export const refusal = (status, code) => ({ status, body: { code } });

export const fieldRefusal = (pointer, rule) => ({ status: 422, body: { errors: [{ pointer, rule }] } });

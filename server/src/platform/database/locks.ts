/** Keys of the advisory locks that server processes share. */
export const locks = { migrations: 7_001, changeNumbers: 7_002, batches: 7_020 } as const;

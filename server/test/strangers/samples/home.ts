export const samples = {
  'GET /home/counts': () => ({
    may: ['otherSupplier', 'supplierStaff'],
    sees: { pendingRegistrations: 0, recentStockReports: 0 },
  }),
};

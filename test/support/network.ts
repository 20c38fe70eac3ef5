/** An admin, a distributor, and one retailer in that distributor's downline. */
export async function createNetwork(server, retailerOptions = {}) {
  const [admin, distributor] = await Promise.all([
    server.createUser({role: 'admin', name: 'Sample Admin'}),
    server.createUser({
      role: 'distributor',
      name: 'Sample Distributor',
      balancePaise: 1_000_000,
    }),
  ]);
  const retailer = await server.createUser({
    name: 'Sample Retailer',
    parentId: distributor.id,
    ...retailerOptions,
  });
  return {admin, distributor, retailer};
}

/** The audit records of actions that affected `user`. */
export async function listAuditRecords(server, user) {
  const {docs} = await server.db
    .collection('audit')
    .where('user_id', '==', user.id)
    .get();
  return docs.map(snapshot => snapshot.data());
}

/** A new draft policy of the provider's, with a file of its own. */
export async function draftPolicy({ compliance }, values = {}) {
  const { id: documentId } = await compliance.upload();
  return compliance.create('/policies', {
    title: 'Privacy policy',
    documentId,
    nextReviewDate: '2099-06-30',
    ...values,
  });
}

/** Submits a draft and approves it. */
export async function publish({ compliance, admin }, draft) {
  await compliance.change(`/policies/${draft.id}`, { status: 'pending_approval' });
  return admin.change(`/policies/${draft.id}`, { status: 'approved' });
}

export const approvedPolicy = async (provider, values) => publish(provider, await draftPolicy(provider, values));

export const acknowledge = (user, policy) => user.create(`/policies/${policy.id}/acknowledgements`);

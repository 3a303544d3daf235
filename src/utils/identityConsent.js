/**
 * The `requestConfirmation` options that list exactly what an identity card shows.
 *
 * @param {import('../api/schema').components['schemas']['User']} profile
 * @param {{ title: string, recipientName: string, confirmLabel: string }} wording
 */
export function createIdentityConsent({ realName, company, phone }, wording) {
  const { title, recipientName, confirmLabel } = wording;

  return {
    icon: 'card-account-details-outline',
    title,
    message: `${recipientName} will see these details, and you can't take them back. Your address and email stay private.`,
    details: [
      `Your name: ${realName}`,
      `Your company: ${company}`,
      phone && `Your phone: ${phone}`,
    ].filter(Boolean),
    confirmLabel,
  };
}

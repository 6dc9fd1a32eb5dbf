// The mail composer's own web version writes each space as a plus sign, which mail apps then show.

/** @type {typeof import('./mail').mail} */
export const mail = {
  carriesAttachments: false,

  // A browser does not say whether it has a mail app.
  isAvailable: async () => true,

  async compose({ recipient, subject, body }) {
    const lines = body.replace(/\r?\n/g, '\r\n');
    const link = `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(lines)}`;
    window.open(link, '_blank', 'noopener');
  },
};

// As much of PayPal's Card Fields as the card page uses. As in the real one, each
// field is a frame from another origin, so the page never sees what she types.
/* global document, window */
{
  const { origin } = new URL(document.currentScript.src);

  /** Sends a message to a field's frame, and resolves with its answer. */
  const ask = (frame, message) =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => resolve(data);
      frame.contentWindow.postMessage(message, origin, [port2]);
    });

  const CardFields = (options) => {
    const frames = {};

    const field = (name) => (settings) => ({
      async render(container) {
        const frame = (frames[name] = document.createElement('iframe'));
        frame.src = `${origin}/field.html#${name}`;
        frame.title = `paypal_card_${name.toLowerCase()}_field`;
        frame.style.cssText = 'width: 100%; height: 52px; border: 0';
        container.append(frame);
        await new Promise((resolve) => (frame.onload = resolve));
        await ask(frame, { look: { ...settings, style: options.style } });
      },
      close: async () => frames[name]?.remove(),
    });

    async function getState() {
      const fields = {};
      for (const [name, frame] of Object.entries(frames))
        fields[`card${name}Field`] = await ask(frame, {});
      const isFormValid = Object.values(fields).every(({ isValid }) => isValid);
      return { fields, isFormValid };
    }

    async function submit() {
      if (!(await getState()).isFormValid) throw new Error('INVALID_NUMBER');
      const { createOrder, createVaultSetupToken } = options;
      const id = await (createOrder ?? createVaultSetupToken)();
      const sendTo = `/approve/${createOrder ? 'order' : 'setup'}/${id}`;
      const { sent } = await ask(frames.Number, { sendTo });
      if (!sent) throw new Error('UNPROCESSABLE_ENTITY');
      options.onApprove(
        createOrder ? { orderID: id } : { vaultSetupToken: id }
      );
    }

    return {
      isEligible: () => true,
      NumberField: field('Number'),
      ExpiryField: field('Expiry'),
      CVVField: field('Cvv'),
      getState,
      submit,
    };
  };

  window.paypal = { CardFields };
}

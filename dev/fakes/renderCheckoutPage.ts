import type { CheckoutRequest } from '@tallygrove/backend/payments/paymentProvider';
import { formatMoney } from '@tallygrove/core/money/formatMoney';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Each button posts to the checkout's path followed by the status that the callback reports. */
export function renderCheckoutPage(checkout: CheckoutRequest): string {
  const path = `/checkouts/${encodeURIComponent(checkout.paymentId)}`;
  const amount = formatMoney(checkout.amountMinor, checkout.currency, 'en-US');
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test checkout</title>
    <style>
      body { margin: 0; background: #f2f4f8; color: #1a2233; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 360px; margin: 48px auto; padding: 24px; overflow-wrap: anywhere; }
      h1 { margin: 0; font-size: 40px; }
      form { display: grid; gap: 12px; margin-top: 32px; }
      button { min-height: 52px; border: 1px solid #c3cad9; border-radius: 8px; background: #fff; color: inherit; font: inherit; }
      button:first-child { border: 0; background: #2f4bbf; color: #fff; font-weight: 600; }
    </style>
  </head>
  <body>
    <main>
      <p>Test checkout. No money moves.</p>
      <h1>${escapeHtml(amount)}</h1>
      <p>From ${escapeHtml(checkout.payerName)} to ${escapeHtml(checkout.recipientName)}</p>
      <form method="post">
        <button formaction="${path}/succeeded">Pay</button>
        <button formaction="${path}/failed">Fail</button>
        <button formaction="${path}/cancelled">Cancel</button>
      </form>
    </main>
  </body>
</html>`;
}

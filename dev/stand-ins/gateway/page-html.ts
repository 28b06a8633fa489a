import { formatNaira } from '@rumbu/contract';
import { convertFromKobo } from '../../../server/src/gateway/hyperswitch-payment';
import { TEST_CARD_DESCRIPTIONS } from './cards';
import type { StoredPayment } from './payments';

const STYLES = `
  :root { color-scheme: light dark; --page: #f4f6f8; --card: #fff; --text: #17212b; --muted: #52606d; --border: #cbd2d9; --error: #b91c1c }
  @media (prefers-color-scheme: dark) { :root { --page: #11181f; --card: #1c2630; --text: #f5f7fa; --muted: #a9b4c0; --border: #3e4c59; --error: #fca5a5 } }
  * { box-sizing: border-box }
  body { font: 15px/1.4 system-ui; max-width: 440px; margin: 0 auto; padding: 16px; background: var(--page); color: var(--text) }
  form, section { display: grid; gap: 12px; margin-bottom: 16px; padding: 20px; border-radius: 14px; background: var(--card); box-shadow: 0 1px 4px #0002 }
  h1, h2, p { margin: 0 } h1 { font-size: 26px } h2 { font-size: 15px } small, label { color: var(--muted); font-size: 13px }
  input { width: 100%; height: 48px; margin-top: 4px; padding: 0 12px; border: 1px solid var(--border); border-radius: 8px; background: none; color: var(--text); font: 16px system-ui }
  button { min-height: 48px; border: 0; border-radius: 8px; background: #0f766e; color: #fff; font: 600 16px system-ui; cursor: pointer }
  section { gap: 4px } section button { display: grid; padding: 6px 0; background: none; color: var(--text); font-size: 14px; text-align: left } button small { font-weight: 400 }
  .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px } [role=alert] { color: var(--error) }`;

const TEST_CARD_BUTTONS = Object.entries(TEST_CARD_DESCRIPTIONS)
  .map(([cardNumber, description]) => {
    const groupedNumber = cardNumber.replace(/\d{4}(?=\d)/g, '$& ');
    return `<button value="${groupedNumber}">${groupedNumber}<small>${description}</small></button>`;
  })
  .join('');

function renderPage(content: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Card payment</title><style>${STYLES}</style><main>${content}</main></html>`;
}

export function renderMessagePage(message: string): string {
  return renderPage(`<section><h2>${message}</h2></section>`);
}

export function renderCardForm(payment: StoredPayment, errorMessage?: string): string {
  const total = formatNaira(convertFromKobo(payment.request.amount));
  return renderPage(`
<form method="post">
  <div><small>Rumbu pension contribution</small><h1>${total}</h1></div>
  <label>Card number<input name="cardNumber" inputmode="numeric" autocomplete="off" placeholder="0000 0000 0000 0000" required></label>
  ${errorMessage ? `<p role="alert">${errorMessage}</p>` : ''}
  <div class="pair">
    <label>Expiry<input name="expiry" inputmode="numeric" value="12/39" required></label>
    <label>Security code<input name="securityCode" inputmode="numeric" value="123" required></label>
  </div>
  <button>Pay ${total}</button>
</form>
<section><h2>Test cards</h2><small>No real money moves here. Tap a card to fill it in.</small>${TEST_CARD_BUTTONS}</section>
<script>
  for (const button of document.querySelectorAll('section button')) {
    button.onclick = () => {
      document.forms[0].cardNumber.value = button.value;
      scrollTo(0, 0);
    };
  }
</script>`);
}

/** Navigates to the return address, or posts it to the parent when the preview frames the page. */
export function renderReturnPage({ request, status }: StoredPayment): string {
  const returnUrl = JSON.stringify(encodeURI(`${request.return_url}?status=${status}`));
  return renderPage(`
<section><h2>Returning to Rumbu…</h2></section>
<script>
  if (parent === window) location.replace(${returnUrl});
  else parent.postMessage(${returnUrl}, '*');
</script>`);
}

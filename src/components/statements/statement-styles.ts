import { LIGHT_PALETTE } from '@rumbu/contract/design';

const { text, muted, hairline, inset, tones } = LIGHT_PALETTE;

// An A4 page is 1,123 CSS pixels high on Android and about 1,050 on iOS; `.page` fits both.
// Its padding is the margin, because iOS ignores the margin of `@page`.
export const STATEMENT_STYLES = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body {
    font: 11px/1.4 -apple-system, Roboto, sans-serif; color: ${text};
    font-variant-numeric: tabular-nums;
    -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  .page { display: flex; flex-direction: column; min-height: 1040px; padding: 48px 48px 0 }
  .page + .page { page-break-before: always }
  header, footer { display: flex; justify-content: space-between; align-items: center }
  header { padding-bottom: 14px; margin-bottom: 18px; border-bottom: 2px solid ${tones.primary.color} }
  header div { text-align: right }
  footer { margin-top: auto; padding-top: 8px; border-top: 1px solid ${hairline}; font-size: 10px }
  .brand { display: flex; align-items: center; font-size: 24px; font-weight: 800; letter-spacing: -0.4px }
  .brand svg { margin-right: 10px }
  h1 { font-size: 16px }
  h2 { margin-bottom: 6px; font-size: 16px; line-height: 1.25; overflow-wrap: anywhere }
  .overview { display: flex; align-items: flex-start; justify-content: space-between }
  .holder { width: 50% }
  .summary { width: 44%; padding: 10px 16px; border-radius: 12px; background: ${inset} }
  dl div { display: flex; justify-content: space-between; padding: 3px 0 }
  dt { flex-shrink: 0; margin-right: 16px }
  dd { font-weight: 700; text-align: right }
  dl .total { margin-top: 4px; padding-top: 7px; border-top: 1px solid ${muted}; font-size: 14px }
  .total dt { color: ${text}; font-weight: 700 }
  .notes { margin: 14px 0 18px; font-size: 10px }
  .empty { padding: 40px 0; border-top: 1px solid ${hairline}; text-align: center }
  header p, footer, dt, td span, .notes, .empty { color: ${muted} }
  table { width: 100%; table-layout: fixed; border-collapse: collapse }
  th, td { height: 24px; padding: 0 6px; text-align: left; white-space: nowrap }
  th { background: ${tones.primary.tint}; color: ${tones.primary.color} }
  td { border-bottom: 1px solid ${hairline} }
  tfoot td { border-bottom: 0; font-weight: 700 }
  .description { overflow: hidden; text-overflow: ellipsis }
  .date { width: 78px }
  .reference { width: 104px }
  .amount { width: 102px; text-align: right }
`;

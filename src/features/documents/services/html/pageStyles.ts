import { lightColors as colors } from '../../../../theme/colors';
import { html } from './markup';
import { LINE_HEIGHT_PX } from './metrics';

// The paddings and margins here match the height estimates in metrics.ts, table.ts and letterhead.ts.
// The page margin is padding, because iOS ignores the margin of @page.
export const PAGE_STYLES = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: ${colors.ink};
    background: ${colors.paper};
    font:
      11px/${LINE_HEIGHT_PX}px -apple-system,
      Roboto,
      Inter,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
  }
  h3 {
    padding-bottom: 5px;
    color: ${colors.textSecondary};
    font-size: 10px;
    font-weight: 600;
  }
  small {
    display: block;
    color: ${colors.textSecondary};
    font-size: 10px;
    font-weight: 400;
  }
  section {
    margin-top: 12px;
  }
  .muted {
    color: ${colors.textSecondary};
  }
  .numeric {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }

  .page {
    position: relative;
    padding: 36px 36px 0;
  }
  .page + .page {
    page-break-before: always;
  }
  .paged .page {
    display: flex;
    flex-direction: column;
    min-height: 1030px;
  }
  .continuous .page {
    padding: 24px;
    overflow: hidden;
  }
  footer {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    margin-top: auto;
    padding-top: 12px;
    color: ${colors.textSecondary};
    font-size: 10px;
  }
  footer p:first-child {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  footer p:last-child {
    flex: none;
  }
  .watermark::after {
    content: attr(data-text);
    position: absolute;
    top: 240px;
    left: 0;
    right: 0;
    color: ${colors.danger};
    opacity: 0.1;
    font-size: 72px;
    font-weight: 700;
    line-height: 1;
    text-align: center;
    text-transform: uppercase;
    white-space: nowrap;
    transform: rotate(-24deg);
  }

  .letterhead {
    display: flex;
    gap: 12px;
    padding-bottom: 12px;
    border-bottom: 2px solid ${colors.primary};
  }
  .letterhead img {
    flex: none;
    width: 56px;
    height: 56px;
    object-fit: contain;
  }
  .monogram {
    flex: none;
    width: 44px;
    height: 44px;
    border-radius: 10px;
    color: ${colors.onPrimary};
    background: ${colors.primary};
    font-size: 20px;
    font-weight: 700;
    line-height: 44px;
    text-align: center;
  }
  .issuer {
    flex: 1;
  }
  .caption {
    flex: none;
    max-width: 40%;
    text-align: right;
  }
  h1,
  h2 {
    font-size: 17px;
    line-height: 24px;
  }
  h2 {
    color: ${colors.primaryText};
    text-transform: uppercase;
  }

  .grid {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  .grid tr {
    page-break-inside: avoid;
    border-bottom: 1px solid ${colors.border};
  }
  .grid thead tr {
    background: ${colors.surfaceMuted};
  }
  .grid th,
  .grid td {
    padding: 4px 5px;
    vertical-align: top;
  }
  .grid th {
    font-weight: 600;
  }
  .grid .text {
    text-align: left;
  }
  .grid .total {
    font-weight: 700;
  }

  @media (max-width: 560px) {
    .continuous .page {
      padding: 14px 12px;
    }
    .continuous .watermark::after {
      top: 150px;
      font-size: 40px;
    }
    .continuous .letterhead {
      gap: 8px;
    }
    .continuous .letterhead img,
    .continuous .monogram {
      width: 32px;
      height: 32px;
    }
    .continuous .monogram {
      border-radius: 8px;
      font-size: 15px;
      line-height: 32px;
    }
    .continuous h1,
    .continuous h2 {
      font-size: 13px;
      line-height: 18px;
    }
    .continuous .grid {
      table-layout: auto;
    }
    .continuous .grid th {
      width: auto !important;
    }
    .continuous .grid th,
    .continuous .grid td {
      padding: 5px 3px;
    }
    .continuous .grid .numeric {
      white-space: nowrap;
    }
    .continuous .wide-only {
      display: none;
    }
    .continuous .stacked tr {
      display: flex;
      flex-wrap: wrap;
    }
    .continuous .stacked .text {
      flex: 0 0 100%;
      padding-bottom: 0;
      font-weight: 600;
    }
    .continuous .stacked .numeric {
      flex: 1;
    }
  }
</style>`;

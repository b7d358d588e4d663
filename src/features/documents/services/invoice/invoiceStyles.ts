import { lightColors as colors } from '../../../../theme/colors';
import { html } from '../html/markup';

export const INVOICE_STYLES = html`<style>
  b {
    font-weight: 600;
  }
  .banner {
    margin-top: 12px;
    padding: 6px 8px;
    border-radius: 6px;
    font-weight: 600;
    text-align: center;
  }
  .banner.neutral {
    background: ${colors.surfaceMuted};
  }
  .banner.warning {
    color: ${colors.warning};
    background: ${colors.warningContainer};
  }
  .banner.danger {
    color: ${colors.danger};
    background: ${colors.dangerContainer};
  }
  .continuation {
    color: ${colors.textSecondary};
  }
  .columns {
    display: flex;
    gap: 24px;
  }
  .columns > div {
    flex: 1;
  }
  .detail,
  .signature {
    text-align: right;
  }
  .detail b {
    display: inline-block;
  }
  .remarks p {
    padding: 2px 0 4px;
  }
  .amounts {
    width: 100%;
    max-width: 270px;
    margin-left: auto;
    border-collapse: collapse;
    white-space: nowrap;
  }
  .amounts td {
    padding: 2px 5px;
  }
  .grand-total td {
    padding: 6px 5px;
    border-top: 1px solid ${colors.ink};
    font-size: 14px;
    font-weight: 700;
    line-height: 19px;
  }
  .balance {
    color: ${colors.danger};
    font-weight: 700;
  }
  .upi {
    display: flex;
    align-items: center;
    gap: 10px;
  }
  .upi svg {
    flex: none;
    width: 120px;
    height: 120px;
  }
  .signature p:first-child {
    padding: 12px 0 36px;
  }

  @media (max-width: 560px) {
    .continuous .columns {
      gap: 12px;
    }
    .continuous .parties > :first-child {
      min-width: 40%;
    }
    .continuous .parties > :last-child {
      flex: 0 1 auto;
    }
    .continuous .amounts td {
      padding-right: 3px;
    }
    .continuous .upi {
      flex-direction: column;
      align-items: flex-start;
      gap: 2px;
    }
    .continuous .signature p:first-child {
      padding-bottom: 20px;
    }
  }
</style>`;

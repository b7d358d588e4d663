import { useState, type ReactElement } from 'react';

import { Button, RowGroup } from '../../../components';
import { useTranslation } from '../../../i18n';

const PAGE_SIZE = 30;

/** A card of a voucher's rows. A voucher can have hundreds, so they are shown a page at a time. */
export function LineGroup<Line>({
  lines,
  renderLine,
}: {
  lines: readonly Line[];
  /** The returned element needs a key. */
  renderLine: (line: Line, index: number) => ReactElement;
}) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {lines.slice(0, limit).map(renderLine)}
      {lines.length > limit && (
        <Button
          isCompact
          variant="text"
          label={t('vouchers.detail.showMore', { count: lines.length - limit })}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

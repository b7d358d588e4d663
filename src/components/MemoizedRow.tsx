import isEqualWith from 'lodash/isEqualWith';
import { isValidElement, memo, type ReactElement } from 'react';

/** Each query returns new row objects, so props are compared by value. Functions are compared by identity. */
function areElementsEqual(previous: ReactElement, next: ReactElement): boolean {
  return (
    previous.type === next.type &&
    previous.key === next.key &&
    isEqualWith(previous.props, next.props, (previousProp: unknown, nextProp: unknown) =>
      // The other fields of an element refer to React's whole tree.
      isValidElement(previousProp) && isValidElement(nextProp)
        ? areElementsEqual(previousProp, nextProp)
        : undefined,
    )
  );
}

/** Renders `element`, and skips the render when an equal element replaces it. */
export const MemoizedRow = memo(
  function MemoizedRow({ element }: { element: ReactElement }) {
    return element;
  },
  (previous, next) => areElementsEqual(previous.element, next.element),
);

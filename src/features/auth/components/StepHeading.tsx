import type { PropsWithChildren } from 'react';

import { Column, Text } from '../../../components';

export function StepHeading({ title, hint, children }: PropsWithChildren<{ title: string; hint: string }>) {
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="label" color="textSecondary">
        {hint}
      </Text>
      {children}
    </Column>
  );
}

import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { LinkRow } from '@/components';

interface RouteRowProps extends ComponentProps<typeof LinkRow> {
  route: string;
}

export function RouteRow({ route, ...props }: RouteRowProps): ReactElement {
  return <LinkRow onPress={() => router.push(route)} {...props} />;
}

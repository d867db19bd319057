import type { ReactNode } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './theme';

export function RefreshControl(props: RefreshControlProps): ReactNode {
  const { brand, card } = useColors();
  return (
    <NativeRefreshControl colors={[brand]} tintColor={brand} progressBackgroundColor={card} {...props} />
  );
}

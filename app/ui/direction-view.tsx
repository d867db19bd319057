import { use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection, type Direction } from '../i18n/language';
import { UiOverridesContext } from './overrides';

export interface DirectionViewProps extends ViewProps {
  /** Defaults to the current language's. */
  direction?: Direction;
}

/** Sets the layout direction of its subtree. Unlike `I18nManager`, it needs no restart. */
export function DirectionView(props: DirectionViewProps): ReactNode {
  const { DirectionView: Component = NativeDirectionView } = use(UiOverridesContext);
  return <Component {...props} />;
}

function NativeDirectionView({ direction, style, ...props }: DirectionViewProps): ReactNode {
  const languageDirection = useDirection();
  return <View {...props} style={[style, { direction: direction ?? languageDirection }]} />;
}

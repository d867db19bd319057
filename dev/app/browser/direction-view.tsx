import { DIRECTIONS, useLanguage } from '@egx/app/i18n/language';
import type { DirectionViewProps } from '@egx/app/ui/direction-view';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

/** react-native-web resolves `start` and `end` styles from the nearest `dir` attribute. */
export function DirectionView({ direction, ...props }: DirectionViewProps): ReactNode {
  const language = useLanguage();
  // `lang` would override an explicit `dir` in react-native-web's styles.
  const htmlAttributes = direction ? { dir: direction } : { dir: DIRECTIONS[language], lang: language };

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return <View {...props} {...htmlAttributes} />;
}

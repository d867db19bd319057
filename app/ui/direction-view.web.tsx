import { useEffect, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { DIRECTIONS, useLanguage, type Direction } from '../i18n/language';

/** react-native-web resolves `start` and `end` styles from the nearest `dir` attribute. */
export function DirectionView({ direction, ...props }: ViewProps & { direction?: Direction }): ReactNode {
  const language = useLanguage();
  // `lang` would override an explicit `dir` in react-native-web's styles.
  const htmlAttributes = direction ? { dir: direction } : { dir: DIRECTIONS[language], lang: language };

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return <View {...props} {...htmlAttributes} />;
}

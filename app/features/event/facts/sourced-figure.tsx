import { useLingui } from '@lingui/react/macro';
import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, type StyleProp, type ViewStyle } from 'react-native';
import { graphql, type ResultOf } from '../../../api/graphql';
import { useLanguage } from '../../../i18n/language';
import { Column } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

export const FactSourceFragment = graphql(`
  fragment FactSource on FactSource {
    name
    value
    lang
    before
    figure
    after
  }
`);

type FactSource = ResultOf<typeof FactSourceFragment>;

/** One field of an event's facts with its value, such as `{ perShare }`. */
export type Fact = Record<string, string | number | null>;

const SourcesContext = createContext<{ sources: FactSource[]; openSource?: (source: FactSource) => void }>({
  sources: [],
});

/** Lets each `SourcedFigure` inside it open its line of the filing. */
export function FactSources({ sources, children }: PropsWithChildren<{ sources: FactSource[] }>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const [source, setSource] = useState<FactSource>();
  const [isOpen, setIsOpen] = useState(false);

  function openSource(selectedSource: FactSource): void {
    setSource(selectedSource);
    setIsOpen(true);
  }

  return (
    <SourcesContext value={{ sources, openSource }}>
      {children}
      <Sheet title={t`In the filing`} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {source && (
          <Text selectable language={source.lang} align={source.lang === language ? 'start' : 'end'}>
            {source.before}
            <NativeText style={styles.highlight}>{source.figure}</NativeText>
            {source.after}
          </Text>
        )}
      </Sheet>
    </SourcesContext>
  );
}

/** A figure with its label. It is a button when the filing has a line that states `fact`. */
export function SourcedFigure({
  fact = {},
  style,
  children,
}: PropsWithChildren<{ fact?: Fact; style?: StyleProp<ViewStyle> }>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const { sources, openSource } = use(SourcesContext);
  const matches = sources.filter(({ name, value }) => String(fact[name]) === value);
  const source = matches.find(({ lang }) => lang === language) ?? matches[0];
  if (!source)
    return (
      <Column accessible style={style}>
        {children}
      </Column>
    );
  return (
    <Touchable
      accessibilityHint={t`Shows its line of the filing`}
      style={[styles.figure, style]}
      onPress={() => openSource?.(source)}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { justifyContent: 'flex-start' },
  highlight: { backgroundColor: colors.brandSoft, color: colors.brand, textDecorationLine: 'underline' },
}));

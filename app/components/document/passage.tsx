import { useLingui } from '@lingui/react/macro';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { LanguageTag, Paragraph } from '../event/event-text';
import { Crop } from './crop';

export const PassageFragment = graphql(`
  fragment Passage on Passage {
    id
    lang
    text
    page
    pageCount
    attachmentUrl
    crop {
      uri
      width
      height
    }
  }
`);

interface PassageProps {
  passage: ResultOf<typeof PassageFragment>;
  /** Shares a row with the page number. */
  heading?: ReactNode;
}

/** Quotes a text layer as text, and a scan as a picture. */
export function Passage({
  passage: { lang, text, page, pageCount, crop },
  heading,
}: PassageProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const toggleSize = (): void => setIsEnlarged(!isEnlarged);
  return (
    <Column gap="sm">
      <Row gap="sm" justify={heading ? 'space-between' : 'flex-end'} wraps>
        {heading}
        <Row gap="sm" wraps>
          <LanguageTag ar={null} en={null} {...{ [lang]: text }} />
          <Text variant="caption" color="muted">{t`Page ${page} of ${pageCount}`}</Text>
          {crop && (
            <View style={styles.zoomButton}>
              <IconButton
                icon={isEnlarged ? ZoomOut : ZoomIn}
                size={20}
                color="brand"
                label={isEnlarged ? t`Shrink the scan` : t`Enlarge the scan`}
                onPress={toggleSize}
              />
            </View>
          )}
        </Row>
      </Row>
      {crop ? (
        <Crop crop={crop} text={text} language={lang} isEnlarged={isEnlarged} onPress={toggleSize} />
      ) : (
        <View style={styles.quotation}>
          <Paragraph selectable text={text} language={lang} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.background,
  },
  // Cancels the padding inside the button.
  zoomButton: { margin: -SPACING.sm },
}));

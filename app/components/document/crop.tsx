import type { Language } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { DirectionView } from '../../ui/direction-view';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Shows a page's 12-point type at 20 points. */
const ENLARGED_POINTS_PER_PIXEL = 0.8;

interface CropProps {
  crop: { uri: string; width: number; height: number };
  /** The passage as OCR read it. */
  text: string;
  language: Language;
  isEnlarged: boolean;
  onPress: () => void;
}

/** A part of a scanned page. Enlarged, it scrolls sideways in place, so that a form below it stays in view. */
export function Crop({
  crop: { uri, width, height },
  text,
  language,
  isEnlarged,
  onPress,
}: CropProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const spokenText = text.replaceAll('[…]', t`(unconfirmed figure)`);
  const image = (
    <Touchable
      role="img"
      aria-label={t`Scanned text, read automatically: ${spokenText}`}
      onPress={onPress}
      style={styles.paper}
    >
      <View
        style={{
          aspectRatio: width / height,
          width: isEnlarged ? width * ENLARGED_POINTS_PER_PIXEL : '100%',
        }}
      >
        <Image source={{ uri }} alt="" resizeMode="contain" style={styles.image} />
      </View>
    </Touchable>
  );

  function scrollToLineStart(): void {
    if (language === 'ar') scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <DirectionView direction="ltr" style={styles.frame}>
      {isEnlarged ? (
        <ScrollView ref={scrollRef} horizontal persistentScrollbar onContentSizeChange={scrollToLineStart}>
          {image}
        </ScrollView>
      ) : (
        image
      )}
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.sm },
  // A scan is white in both colour schemes.
  paper: { padding: SPACING.xs, backgroundColor: 'white' },
  image: { width: '100%', height: '100%' },
}));

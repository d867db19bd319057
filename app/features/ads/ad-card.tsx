import { isolateLtr } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Ad } from './ad';

interface AdCardProps {
  ad: Ad;
  onOpen: () => void;
  onReport: () => void;
}

/** It has none of an event card's fill, badge or headline, so that it cannot be taken for news. */
export function AdCard({ ad, onOpen, onReport }: AdCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isArabic = useLanguage() === 'ar';
  const advertiser = isArabic ? ad.advertiserAr : ad.advertiserEn;
  const text = isArabic ? ad.textAr : ad.textEn;
  const { hostname } = new URL(ad.url);

  function openAd(): void {
    onOpen();
    void openLink(ad.url);
  }

  return (
    <Column style={styles.card}>
      <Row gap="sm" style={styles.header}>
        <Icon source={Megaphone} size={16} isDirectional />
        <Column grows>
          <Text variant="labelStrong">{t`Paid ad`}</Text>
        </Column>
        <IconButton icon={Flag} size={16} color="muted" label={t`Report this ad`} onPress={onReport} />
      </Row>
      <Touchable
        role="link"
        aria-label={t`Paid ad from ${advertiser}: ${text} Opens ${hostname}`}
        style={styles.content}
        onPress={openAd}
      >
        <Text>{text}</Text>
        <Row gap="sm" justify="space-between" wraps>
          <Text variant="captionStrong" color="muted">
            {advertiser}
          </Text>
          <Row gap="xs" style={styles.hostname}>
            <Text variant="caption" color="muted">
              {isolateLtr(hostname)}
            </Text>
            <Icon source={ExternalLink} size={14} color="muted" isDirectional />
          </Row>
        </Row>
      </Touchable>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, borderRadius: RADIUS.lg },
  header: { minHeight: MIN_TARGET_SIZE, paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  hostname: { flexShrink: 1 },
}));

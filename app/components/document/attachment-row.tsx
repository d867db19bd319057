import { formatNumber, isolateLtr } from '@egx/rules/format';
import { compact } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EventText } from '../event/event-text';

const KILOBYTE = 1024;

export const AttachmentFragment = graphql(`
  fragment Attachment on Attachment {
    url
    nameAr
    nameEn
    sizeBytes
  }
`);

export function AttachmentRow({
  attachment,
}: {
  attachment: ResultOf<typeof AttachmentFragment>;
}): ReactNode {
  const { url, nameAr, nameEn, sizeBytes } = attachment;
  const fileType = /\/[^/]+\.(\w{3,4})$/.exec(url)?.[1]?.toUpperCase();
  return (
    <Touchable role="link" onPress={() => void openLink(url)}>
      <Row gap="sm" style={styles.row}>
        <Icon source={FileText} size={20} color="brand" />
        <Row gap="sm" justify="space-between" grows wraps>
          <EventText variant="label" color="brand" ar={nameAr} en={nameEn} />
          <Text variant="caption" color="muted">
            {isolateLtr(compact([fileType, sizeBytes && formatFileSize(sizeBytes)]).join(' · '))}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / KILOBYTE, 1)} MB`;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

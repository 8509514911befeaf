import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card, Row } from '@/src/components/controls';
import { colors } from '@/src/theme';

import { FILE_FORMATS } from './file-formats';
import type { Sharing } from './useSharing';

interface FormatsCardProps {
  sharing: Sharing;
  /** Runs when the share sheet has closed or the export has failed. */
  onFinish?: () => void;
}

export function FormatsCard({ sharing, onFinish }: FormatsCardProps): ReactElement {
  const { pendingMimeType, shareFormat } = sharing;
  const anchorRef = useRef<View>(null);
  return (
    <View ref={anchorRef} collapsable={false}>
      <Card>
        {FILE_FORMATS.map((format) => (
          <Row
            key={format.extension}
            label={format.label}
            description={format.description}
            icon={format.icon}
            hasChevron={pendingMimeType !== format.mimeType}
            trailing={
              pendingMimeType === format.mimeType && <ActivityIndicator color={colors.text} />
            }
            isDisabled={pendingMimeType !== undefined}
            onPress={() => void shareFormat(format, anchorRef.current).then(onFinish)}
          />
        ))}
      </Card>
    </View>
  );
}

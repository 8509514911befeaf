import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { Card, Row } from '@/src/components/controls';
import type { UnreadableChart } from '@/src/storage/chart-record';

import { UNREADABLE_MESSAGES } from './messages';

interface UnreadableCardProps {
  chart: UnreadableChart;
  onRetry: (chartId: string) => void;
}

export function UnreadableCard({ chart, onRetry }: UnreadableCardProps): ReactElement {
  return (
    <Card>
      <Row
        icon={FileX}
        label={chart.title ?? 'Unreadable chart'}
        description={`This chart can’t be opened. ${UNREADABLE_MESSAGES[chart.cause]}`}
        onPress={chart.cause === 'readFailed' ? () => onRetry(chart.id) : undefined}
      />
    </Card>
  );
}
